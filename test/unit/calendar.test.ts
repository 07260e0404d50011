import { getMonthRange, groupEntriesByDay } from '@/lib/calendar';
import { setTimeZone } from '../support/timeZones';

test.each([
  ['America/Los_Angeles', '2027-05-09'],
  ['Australia/Melbourne', '2027-05-10'],
])('in %s an appointment at 02:00 UTC on 10 May is filed under %s', (timeZone, expectedDay) => {
  setTimeZone(timeZone);
  const item = {
    kind: 'appointment',
    id: '1',
    horseId: '1',
    label: 'Farrier',
    startsAt: '2027-05-10T02:00:00Z',
  } as const;

  expect([...groupEntriesByDay([item], [], getMonthRange('2027-05-01')).keys()]).toEqual([
    expectedDay,
  ]);
});
