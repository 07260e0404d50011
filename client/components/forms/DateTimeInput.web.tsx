import type { ReactElement, SyntheticEvent } from 'react';
import { darkColors, fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { MAX_DAY, MIN_DAY } from '@domain/days';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({
  label,
  mode = 'date',
  value,
  minDay = MIN_DAY,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = colors === darkColors ? 'dark' : 'light';

  // An impossible date reads as "". It is passed on as such to fail validation, unlike null.
  function reportValue({ currentTarget: input }: SyntheticEvent<HTMLInputElement>): void {
    const nextValue = input.validity.badInput ? '' : input.value || null;
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      {...(mode === 'date' && { min: minDay, max: MAX_DAY })}
      value={value ?? ''}
      onChange={reportValue}
      onBlur={reportValue}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: sizes.input,
        padding: `0 ${spacing.sm}px 0 ${spacing.md}px`,
        border: `2px solid ${isInvalid ? colors.danger : colors.surface}`,
        borderRadius: radii.input,
        outlineColor: colors.primary,
        background: colors.surface,
        color: value ? colors.text : colors.muted,
        colorScheme,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
