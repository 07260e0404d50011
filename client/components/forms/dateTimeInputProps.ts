export interface DateTimeInputProps {
  label: string;
  /** `YYYY-MM-DD`, or null if empty. */
  value: string | null;
  minDay?: string;
  isInvalid?: boolean;
  onChange(value: string | null): void;
}
