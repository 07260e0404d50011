import * as fc from 'fast-check';
import { addToDay, countDaysBetween, getWorldwideDays, parseDay, toDay } from '@domain/days';
import { anyDay, anyInstant, anyTimeZone } from '../support/arbitraries';
import { setTimeZone } from '../support/timeZones';

test('a day survives a round trip through Date in every time zone', () => {
  fc.assert(
    fc.property(anyTimeZone, anyDay, (timeZone, day) => {
      setTimeZone(timeZone);
      expect(toDay(parseDay(day))).toBe(day);
    }),
  );
});

test('countDaysBetween inverts addToDay across clock changes', () => {
  fc.assert(
    fc.property(anyTimeZone, anyDay, fc.integer({ min: -400, max: 400 }), (timeZone, day, days) => {
      setTimeZone(timeZone);
      expect(countDaysBetween(day, addToDay(day, { days }))).toBe(days);
    }),
  );
});

test('the worldwide today contains the local today of every time zone', () => {
  fc.assert(
    fc.property(anyTimeZone, anyInstant, (timeZone, now) => {
      setTimeZone(timeZone);
      const { from, to } = getWorldwideDays(now);
      expect([from, toDay(now), to].sort()).toEqual([from, toDay(now), to]);
    }),
  );
});
