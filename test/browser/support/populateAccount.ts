import { getDayFromToday, type TestUser } from '../../support/testUser';

const LONGEST_NAME = 'Wellington Whirlwind of Willowmere Meadows the 3rd';

/** Adds one entry of each kind, and returns the path of every signed-in screen. */
export async function populateAccount(user: TestUser) {
  const horseId = (await user.createHorse({ name: LONGEST_NAME, breed: 'Connemara' })).id;
  const entry = {
    horseId,
    notes: 'Went well',
    date: getDayFromToday(0),
    followUpDate: getDayFromToday(0),
  };
  const parent = await user.createRecord({ ...entry, date: getDayFromToday(-9) });
  const record = await user.createRecord({ ...entry, recheckOfId: parent.id });
  const session = await user.createSession({ ...entry, durationMin: 30 });
  const appointment = await user.createRow('/appointments', {
    ...entry,
    startsAt: `${getDayFromToday(3)}T09:00:00Z`,
    reminderOn: true,
  });
  const reminder = await user.createRow('/reminders', entry);
  await user.patch('/me', { contacts: [{ role: 'farrier', name: 'Tom', phone: '+442079460958' }] });

  const rowIds = {
    horses: horseId,
    health: record.id,
    training: session.id,
    appointments: appointment.id,
    reminders: reminder.id,
  };
  const settingsPaths = [
    '',
    '/profile',
    '/contacts',
    '/contacts/form',
    '/notifications',
    '/password',
    '/delete-account',
  ];
  return [
    '',
    ...Object.entries(rowIds).flatMap(([area, id]) => [
      `/${area}`,
      `/${area}/${id}`,
      `/${area}/form?id=${id}`,
    ]),
    '/training/progress',
    '/follow-ups',
    `/follow-ups/${record.id}/move`,
    ...settingsPaths.map((path) => `/settings${path}`),
  ];
}
