import type { Day as Weekday } from 'date-fns';
import { getCalendars } from 'expo-localization';

const [{ firstWeekday }] = getCalendars();

// expo-localization counts from Sunday = 1, and date-fns from Sunday = 0. The default is Monday.
export const weekStartsOn = ((firstWeekday ?? 2) - 1) as Weekday;
