import { runInThisContext } from 'node:vm';

export const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  // Daylight saving starts at midnight, so one day a year has no 00:00.
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Melbourne',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

// Jest gives each test file a copy of `process`, and only the real one reacts to TZ.
const realEnvironment = runInThisContext('process').env;

export function setTimeZone(timeZone: string) {
  realEnvironment.TZ = timeZone;
}

beforeEach(() => setTimeZone('UTC'));
afterAll(() => setTimeZone('UTC'));
