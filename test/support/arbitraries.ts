import * as fc from 'fast-check';
import { TIME_ZONES } from './timeZones';

export const anyTimeZone = fc.constantFrom(...TIME_ZONES);

export const anyInstant = fc.noBias(
  fc.date({ min: new Date('2020-01-01'), max: new Date('2035-12-31'), noInvalidDate: true }),
);

export const anyDay = anyInstant.map((date) => date.toISOString().slice(0, 10));
