import { planNotifications } from '@/lib/notifications/plan';
import { EMPTY_PLAN_INPUTS } from '@/lib/notifications/planInputs';
import { addToDay } from '@domain/days';
import { setTimeZone } from '../support/timeZones';

const buildFollowUp = (followUpDate: string, fields = {}) => ({
  id: crypto.randomUUID(),
  horseId: 'horse',
  type: 'farrier',
  title: 'Trim',
  followUpDate,
  ...fields,
});

function buildPlan(inputs, options = {}) {
  return planNotifications(
    { ...EMPTY_PLAN_INPUTS, horses: [{ id: 'horse', name: 'Juniper' }], ...inputs },
    { now: new Date('2027-01-08T08:00:00Z'), capacity: 60, hasOverdueSummary: false, ...options },
  );
}

const listTimesAndTitles = (plan) =>
  plan.map(({ at, title }) => [at.toISOString().slice(0, 16), title]);

beforeEach(() => setTimeZone('Europe/London'));

test('at 08:00, a follow-up for today is planned for 09:00', () => {
  expect(listTimesAndTitles(buildPlan({ followUps: [buildFollowUp('2027-01-08')] }))).toEqual([
    ['2027-01-08T09:00', 'Juniper: farrier follow-up today'],
  ]);
});

test('three follow-ups on one day get three distinct ids', () => {
  const followUps = [1, 2, 3].map(() => buildFollowUp('2027-02-01'));

  expect(new Set(buildPlan({ followUps }).map(({ id }) => id)).size).toBe(3);
});

test('advance notice keeps 09:00 local time across a clock change', () => {
  const followUps = [buildFollowUp('2027-03-30', { followUpNoticeDays: 7 })];

  expect(listTimesAndTitles(buildPlan({ followUps }))).toEqual([
    ['2027-03-23T09:00', 'Juniper: farrier follow-up in 1 week'],
    ['2027-03-30T08:00', 'Juniper: farrier follow-up today'],
  ]);
});

describe('the Monday summary', () => {
  function listSummaries(dueDates: string[]) {
    const plan = buildPlan(
      { followUps: dueDates.map((day) => buildFollowUp(day)) },
      { hasOverdueSummary: true },
    );
    return listTimesAndTitles(plan.filter(({ link }) => link === '/follow-ups'));
  }

  test('counts what will be overdue on each Monday', () => {
    expect(listSummaries(['2027-01-01', '2027-01-18']).slice(0, 3)).toEqual([
      ['2027-01-11T09:00', '1 follow-up overdue'],
      ['2027-01-18T09:00', '1 follow-up overdue'],
      ['2027-01-25T09:00', '2 follow-ups overdue'],
    ]);
  });

  test('starts only after the first due date', () => {
    expect(listSummaries(['2027-02-15'])[0]).toEqual(['2027-02-22T09:00', '1 follow-up overdue']);
  });
});

test('over capacity, one more notification marks the first that did not fit', () => {
  const followUps = Array.from({ length: 70 }, (_, days) =>
    buildFollowUp(addToDay('2027-01-10', { days })),
  );

  expect(listTimesAndTitles(buildPlan({ followUps }).slice(59))).toEqual([
    ['2027-03-10T09:00', 'Juniper: farrier follow-up today'],
    ['2027-03-11T09:00', 'Open Trotwell to keep your reminders coming'],
  ]);
});

test('daily reminders cannot displace a distant follow-up', () => {
  const recurringReminders = Array.from({ length: 10 }, (_, index) => ({
    id: String(index),
    horseId: 'horse',
    title: 'Feed',
    firstAt: '2027-01-01T07:00:00Z',
    repeat: 'daily',
    active: true,
  }));

  const plan = buildPlan({ recurringReminders, followUps: [buildFollowUp('2027-12-01')] });

  expect(plan).toHaveLength(61);
  expect(plan.at(-1)!.title).toBe('Juniper: farrier follow-up today');
});

test('an appointment reminder is exactly 24 hours earlier across a clock change', () => {
  const appointments = [
    {
      id: '1',
      horseId: 'horse',
      type: 'dentist',
      startsAt: '2027-03-28T10:00:00+01:00',
      reminderOn: true,
    },
  ];

  expect(listTimesAndTitles(buildPlan({ appointments }))).toEqual([
    ['2027-03-27T09:00', 'Juniper: dentist in 24 hours'],
  ]);
});
