import type { Day as Weekday } from 'date-fns';

type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language);

// Intl counts from Monday = 1 to Sunday = 7. expo-localization passes that on unconverted.
export const weekStartsOn = ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday;
