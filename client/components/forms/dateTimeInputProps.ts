export interface DateTimeInputProps {
  label: string;
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`, or null if empty. */
  value: string | null;
  minDay?: string;
  isInvalid?: boolean;
  onChange(value: string | null): void;
}
