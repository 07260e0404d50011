import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { StoredRow } from '@domain/collection';
import { toDay } from '@domain/days';
import sql from 'sql-template-tag';
import type { ServerContext } from '../../server/context';
import { appointmentStore } from '../../server/db/appointments';
import { healthRecordStore } from '../../server/db/healthRecords';
import { setHorsePhoto } from '../../server/db/horsePhotos';
import { horseStore } from '../../server/db/horses';
import { recurringReminderStore } from '../../server/db/recurringReminders';
import type { Store } from '../../server/db/store';
import { trainingSessionStore } from '../../server/db/trainingSessions';
import { findCredentials, insertUser, updateProfile } from '../../server/db/users';
import { normalizePhoto } from '../../server/photos/normalizePhoto';
import { buildDemoHealthRecords } from './healthRecords';
import { buildDemoHorses, HORSE_IDS } from './horses';
import { DEMO_CONTACT_DETAILS } from './profile';
import { buildDemoAppointments, buildDemoReminders } from './schedule';
import { buildDemoSessions } from './trainingSessions';

export const DEMO_LOGIN = { email: 'demo@trotwell.example', password: 'canter-on-home' };

/** Seeds only a database without accounts. Returns whether the demo account exists. */
export async function seedDemoAccount({ db, passwordHasher }: ServerContext): Promise<boolean> {
  const users = await db.query(sql`SELECT FROM users LIMIT 1`);
  if (users.length > 0) return (await findCredentials(db, DEMO_LOGIN.email)) !== undefined;

  const { id: ownerId } = await insertUser(db, {
    email: DEMO_LOGIN.email,
    displayName: 'Robin',
    passwordHash: await passwordHasher.hash(DEMO_LOGIN.password),
  });

  await updateProfile(db, ownerId, (profile) => ({
    ...profile,
    ...DEMO_CONTACT_DETAILS,
    onboardedAt: profile.createdAt,
  }));

  // The stores are called directly, because the routes reject follow-up dates in the past.
  async function insertRows<Fields extends object, Row extends StoredRow & Fields>(
    store: Store<Fields, Row>,
    rows: NoInfer<Fields & { id?: string }>[],
  ): Promise<void> {
    for (const row of rows) {
      await store.create(db, { ownerId, id: row.id ?? randomUUID() }, () => row);
    }
  }

  const today = toDay(new Date());
  await insertRows(horseStore, buildDemoHorses(today));
  await insertRows(healthRecordStore, buildDemoHealthRecords(today));
  await insertRows(trainingSessionStore, buildDemoSessions(today));
  await insertRows(appointmentStore, buildDemoAppointments(today));
  await insertRows(recurringReminderStore, buildDemoReminders(today));

  const photo = await normalizePhoto(await readFile('assets/icon.png'));
  await setHorsePhoto(db, { ownerId, id: HORSE_IDS.juniper }, photo);
  return true;
}
