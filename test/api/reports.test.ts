import type { TestUser } from '../support/testUser';
import { createUser } from './support/sharedServer';

let user: TestUser;
let horseId: string;

beforeEach(async () => {
  user = await createUser();
  horseId = (await user.createHorse()).id;
});

describe('ratings entered as 8 (3 May), 4 (1 May) and 6 (2 May)', () => {
  beforeEach(async () => {
    await user.createSession({ horseId, date: '2027-05-03', rating: 8 });
    await user.createSession({ horseId, date: '2027-05-01', rating: 4 });
    await user.createSession({ horseId, date: '2027-05-02', rating: 6 });
  });

  const listRatings = async (query = {}) =>
    (await user.get(`/horses/${horseId}/ratings`, query)).body.performance.map(
      ({ rating }) => rating,
    );

  test('are returned in date order', async () => {
    expect(await listRatings()).toEqual([4, 6, 8]);
  });

  test('are averaged within a day', async () => {
    await user.createSession({ horseId, date: '2027-05-02', rating: 7 });

    expect(await listRatings({ from: '2027-05-02', to: '2027-05-02' })).toEqual([6.5]);
  });

  test('are all counted in the summary, whose latest rating ignores later days', async () => {
    expect((await user.get(`/horses/${horseId}/summary`, { today: '2027-05-02' })).body).toEqual({
      counts: { healthRecords: 0, trainingSessions: 3, appointments: 0, reminders: 0 },
      latestHealthRating: null,
      latestPerformanceRating: 6,
    });
  });
});

describe('the calendar', () => {
  const listItems = async () =>
    (await user.get('/calendar', { from: '2099-05-01', to: '2099-05-31' })).body.items;

  test('lists each kind with its label', async () => {
    await user.createRecord({ horseId, date: '2099-05-01', followUpDate: '2099-05-20' });
    await user.createSession({ horseId, date: '2099-05-31' });
    await user.createRow('/appointments', { horseId, startsAt: '2099-05-10T09:00:00Z' });

    expect(await listItems()).toMatchObject([
      { kind: 'health', horseId, label: 'Trim', date: '2099-05-01' },
      { kind: 'followUp', horseId, label: 'Trim', date: '2099-05-20' },
      { kind: 'training', horseId, label: 'Flat Work', date: '2099-05-31' },
      { kind: 'appointment', horseId, label: 'Farrier', startsAt: '2099-05-10T09:00:00.000Z' },
    ]);
  });

  test('omits done follow-ups and cancelled appointments', async () => {
    await user.createRecord({
      horseId,
      followUpDate: '2099-05-20',
      followUpDoneAt: new Date().toISOString(),
    });
    await user.createRow('/appointments', {
      horseId,
      startsAt: '2099-05-10T09:00:00Z',
      status: 'cancelled',
    });

    expect(await listItems()).toEqual([]);
  });

  test('includes appointments that are in the range in any time zone', async () => {
    await user.createRow('/appointments', { horseId, startsAt: '2099-05-01T00:00:00+14:00' });
    await user.createRow('/appointments', { horseId, startsAt: '2099-05-31T23:59:00-11:00' });

    expect(await listItems()).toHaveLength(2);
  });

  test.each([
    ['2099-08-31', 200],
    ['2099-09-01', 422],
    ['2099-06-30', 422],
  ])('from 1 July to %s returns %i', async (to, expectedStatus) => {
    expect((await user.get('/calendar', { from: '2099-07-01', to })).status).toBe(expectedStatus);
  });
});
