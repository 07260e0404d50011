import * as fc from 'fast-check';
import { listOccurrences } from '@/lib/recurrence';
import { combineDayAndTime, toClockTime, toDay } from '@domain/days';
import { anyDay, anyTimeZone } from '../support/arbitraries';
import { setTimeZone } from '../support/timeZones';

const EPOCH = new Date(0);

function buildSchedule(day: string, fields) {
  const firstAt = combineDayAndTime(day, '07:00').toISOString();
  return { firstAt, intervalWeeks: null, endDate: null, active: true, ...fields };
}

const listFirstOccurrences = (schedule, maxCount = 3) =>
  listOccurrences(schedule, { from: EPOCH, maxCount });

test.each([
  [{ repeat: 'daily' }, ['2027-01-31', '2027-02-01', '2027-02-02']],
  [{ repeat: 'weekly' }, ['2027-01-31', '2027-02-07', '2027-02-14']],
  [{ repeat: 'everyNWeeks', intervalWeeks: 6 }, ['2027-01-31', '2027-03-14', '2027-04-25']],
  [{ repeat: 'monthly' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  [{ repeat: 'weekly', endDate: '2027-02-07' }, ['2027-01-31', '2027-02-07']],
  [{ repeat: 'daily', active: false }, []],
])('%j from 31 January falls on %j', (fields, expectedDays) => {
  expect(listFirstOccurrences(buildSchedule('2027-01-31', fields)).map(toDay)).toEqual(
    expectedDays,
  );
});

test('daily at 07:00 in London stays at 07:00 across 28 March', () => {
  setTimeZone('Europe/London');

  const occurrences = listFirstOccurrences(buildSchedule('2027-03-27', { repeat: 'daily' }), 2);

  expect(occurrences).toEqual([new Date('2027-03-27T07:00Z'), new Date('2027-03-28T07:00+01:00')]);
});

const anyRepeat = fc.record({
  repeat: fc.constantFrom('daily', 'weekly', 'everyNWeeks', 'monthly'),
  intervalWeeks: fc.integer({ min: 1, max: 52 }),
});

test('every occurrence keeps the local clock time', () => {
  fc.assert(
    fc.property(anyTimeZone, anyDay, anyRepeat, (timeZone, day, fields) => {
      setTimeZone(timeZone);
      const clockTimes = listFirstOccurrences(buildSchedule(day, fields), 60).map(toClockTime);

      expect(new Set(clockTimes)).toEqual(new Set(['07:00']));
    }),
  );
});

test('starting at any moment gives the same occurrences as counting from the first', () => {
  fc.assert(
    fc.property(
      anyTimeZone,
      anyDay,
      anyRepeat,
      fc.nat(40),
      fc.integer({ min: -72, max: 72 }),
      (timeZone, day, fields, index, offsetHours) => {
        setTimeZone(timeZone);
        const schedule = buildSchedule(day, fields);
        const allOccurrences = listFirstOccurrences(schedule, 60);
        const from = new Date(allOccurrences[index]!.getTime() + offsetHours * 3_600_000);
        const expected = allOccurrences.filter((occurrence) => occurrence >= from).slice(0, 10);

        expect(listOccurrences(schedule, { from, maxCount: 10 })).toEqual(expected);
      },
    ),
    { numRuns: 300 },
  );
});
