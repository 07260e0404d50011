import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { addToDay, toDay } from '@domain/days';
import { healthRecordCollection } from '@domain/healthRecord';
import { horseCollection } from '@domain/horse';
import { FakeApi } from '../fake/fakeApi';
import { anyTimeZone } from '../support/arbitraries';
import { SAMPLE_FIELDS, signUpUser, type TestUser } from '../support/testUser';
import { setTimeZone } from '../support/timeZones';
import { SimulatedPhone } from './support/simulatedPhone';

const CAPACITY = 60;
const getFutureDay = (days: number) => addToDay(toDay(new Date()), { days });

const WRITES = {
  create: ({ records, horseId, days }) =>
    records.createRow(randomUUID(), {
      ...SAMPLE_FIELDS['/health-records'],
      horseId,
      followUpDate: getFutureDay(days),
    }),
  recheck: ({ records, horseId, recordId }) =>
    records.createRow(randomUUID(), {
      ...SAMPLE_FIELDS['/health-records'],
      horseId,
      recheckOfId: recordId,
    }),
  moveDate: ({ records, recordId, days }) =>
    records.updateRow(recordId, { followUpDate: getFutureDay(days) }),
  clearDate: ({ records, recordId }) => records.updateRow(recordId, { followUpDate: null }),
  setNotice: ({ records, recordId }) => records.updateRow(recordId, { followUpNoticeDays: 7 }),
  markDone: ({ records, recordId }) =>
    records.updateRow(recordId, { followUpDoneAt: new Date().toISOString() }),
  reopen: ({ records, recordId }) => records.updateRow(recordId, { followUpDoneAt: null }),
  delete: ({ records, recordId }) => records.deleteRow(recordId),
  renameHorse: ({ horses, horseId, days }) => horses.updateRow(horseId, { name: `Horse ${days}` }),
  deleteHorse: ({ horses, horseId }) => horses.deleteRow(horseId),
};

const anyStep = fc.record({
  phoneIndex: fc.nat(1),
  timeZone: anyTimeZone,
  clockJumpHours: fc.oneof(fc.constant(0), fc.integer({ min: -48, max: 240 })),
  isRestart: fc.boolean(),
  fault: fc.constantFrom(undefined, undefined, undefined, 'offline', 'lostResponse', 503),
  write: fc.option(fc.constantFrom(...Object.keys(WRITES))),
  rowIndex: fc.nat(),
  days: fc.nat(90),
});

/** Computes "time link horseName" from the server's rows, without the planner. */
async function listExpected(user: TestUser) {
  const horses = await user.listAll('/horses');
  const expected: string[] = [];
  for (const record of await user.listAll('/health-records')) {
    if (!record.followUpDate || record.followUpDoneAt) continue;
    const [year, month, day] = record.followUpDate.split('-').map(Number);
    const { name } = horses.find(({ id }) => id === record.horseId);
    for (const daysEarlier of new Set([0, record.followUpNoticeDays ?? 0])) {
      const at = new Date(year, month - 1, day - daysEarlier, 9);
      if (at > new Date()) expected.push(`${at.toISOString()} /health/${record.id} ${name}`);
    }
  }
  expected.sort();
  if (expected.length <= CAPACITY) return expected;
  const [overflowTime] = expected[CAPACITY]!.split(' ');
  return [
    ...expected.slice(0, CAPACITY),
    `${overflowTime} / Open Trotwell to keep your reminders coming`,
  ];
}

async function listActual(phone: SimulatedPhone) {
  const pending = await phone.listPending();
  return pending.map(({ at, link, title }) => `${at.toISOString()} ${link} ${title.split(':')[0]}`);
}

async function performWrite(
  phone: SimulatedPhone,
  user: TestUser,
  { write, rowIndex, days, fault },
) {
  const rows = await user.listAll('/health-records');
  const row = rows[rowIndex % rows.length];
  if (!write || !row) return phone.reconciler.reconcile();

  const request = WRITES[write]({
    records: phone.createWriter(healthRecordCollection),
    horses: phone.createWriter(horseCollection),
    recordId: row.id,
    horseId: row.horseId,
    days,
  });
  await (fault ? expect(request).rejects.toThrow() : request);
}

async function runScenario(followUpCount: number, steps) {
  setTimeZone('UTC');
  jest.useFakeTimers({ now: new Date('2027-03-01T07:00:00Z') });
  const server = new FakeApi();
  const user = await signUpUser(server.transport);
  const horses = await Promise.all(
    ['Ash', 'Birch', 'Cedar', 'Elm'].map((name) => user.createHorse({ name })),
  );
  for (let index = 0; index < followUpCount; index++) {
    await user.createRecord({
      horseId: horses[index % horses.length].id,
      followUpDate: getFutureDay((index * 7) % 120),
    });
  }
  const phones = [new SimulatedPhone(server, user.token), new SimulatedPhone(server, user.token)];

  for (const step of steps) {
    const phone = phones[step.phoneIndex]!;
    setTimeZone(step.timeZone);
    jest.setSystemTime(Date.now() + step.clockJumpHours * 3_600_000);
    phone.reminders.deliverDue();
    if (step.isRestart) phone.restart();
    if (step.fault) phone.api.failWith(step.fault);
    else phone.api.clearFault();

    await performWrite(phone, user, step);
    if (step.fault) continue;

    const expected = await listExpected(user);
    expect(await listActual(phone)).toEqual(expected);

    // A launch with no network and no alarms must rebuild the same set from storage.
    await phone.reminders.clear();
    phone.api.failWith('offline');
    phone.restart();
    await phone.reconciler.reconcile();
    expect(await listActual(phone)).toEqual(expected);
  }
}

test('after each successful reconcile, exactly the expected notifications are pending', async () => {
  const anyFollowUpCount = fc.noBias(fc.integer({ min: 1, max: 200 }));
  const anySteps = fc.array(anyStep, { minLength: 8, maxLength: 20 });

  await fc.assert(fc.asyncProperty(anyFollowUpCount, anySteps, runScenario), { numRuns: 30 });
});
