import { healthRecordCollection } from '@domain/healthRecord';
import { FakeApi } from '../fake/fakeApi';
import { getDayFromToday, signUpUser } from '../support/testUser';
import { SimulatedPhone } from './support/simulatedPhone';

let phone: SimulatedPhone;
let recordId: string;

beforeEach(async () => {
  jest.useFakeTimers();
  const server = new FakeApi();
  const user = await signUpUser(server.transport);
  const horseId = (await user.createHorse()).id;
  recordId = (await user.createRecord({ horseId, followUpDate: getDayFromToday(5) })).id;
  phone = new SimulatedPhone(server, user.token);
});

async function startSlowLoad() {
  phone.api.delayResponses(() => 5000);
  void phone.reconciler.reconcile();
  await jest.advanceTimersByTimeAsync(10);
  phone.api.delayResponses(() => 0);
}

test('a slow load does not restore a follow-up that was deleted meanwhile', async () => {
  await startSlowLoad();

  await phone.createWriter(healthRecordCollection).deleteRow(recordId);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await phone.listPending()).toEqual([]);
});

test('a load that completes after stop() schedules nothing', async () => {
  await startSlowLoad();

  await phone.reconciler.stop();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await phone.listPending()).toEqual([]);
});

test('a run without changes does not schedule again', async () => {
  await phone.reconciler.reconcile();
  const schedule = jest.spyOn(phone.reminders, 'schedule');

  await phone.reconciler.reconcile();

  expect(schedule).not.toHaveBeenCalled();
});

test('a notification that is due but not yet delivered is not cancelled', async () => {
  await phone.reconciler.reconcile();
  const [notification] = await phone.listPending();
  jest.setSystemTime(notification!.at.getTime() + 20 * 60_000);

  await phone.reconciler.reconcile();

  expect(await phone.listPending()).toEqual([notification]);
});
