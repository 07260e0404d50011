import { getYear, type Day } from '@domain/days';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatAge(birthYear: number | null, today: Day): string {
  if (birthYear === null) return 'Age unknown';
  const age = getYear(today) - birthYear;
  return age < 1 ? 'Under 1 yr' : formatCount(age, 'yr');
}

export function formatMinutes(totalMinutes: number): string {
  if (totalMinutes <= 90) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60).toLocaleString();
  const minutes = totalMinutes % 60;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatGreeting(now: Date): string {
  if (now.getHours() < 12) return 'Good morning';
  return now.getHours() < 18 ? 'Good afternoon' : 'Good evening';
}

export function formatDecimal(value: number): string {
  return value.toLocaleString(undefined, { maximumFractionDigits: 1 });
}
