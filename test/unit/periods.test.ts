import * as fc from 'fast-check';
import { getPeriodStart, listPeriodStarts } from '@/lib/periods';
import { addToDay } from '@domain/days';
import { anyDay, anyTimeZone } from '../support/arbitraries';
import { setTimeZone } from '../support/timeZones';

const anyPeriod = fc.constantFrom('week', 'month', 'year');

test('the listed periods are exactly those of the days in the range', () => {
  fc.assert(
    fc.property(anyTimeZone, anyDay, fc.nat(400), anyPeriod, (timeZone, from, dayCount, period) => {
      setTimeZone(timeZone);
      const days = Array.from({ length: dayCount + 1 }, (_, index) =>
        addToDay(from, { days: index }),
      );
      const expected = [...new Set(days.map((day) => getPeriodStart(day, period)))];

      expect(listPeriodStarts({ from, to: days.at(-1)! }, period)).toEqual(expected);
    }),
  );
});
