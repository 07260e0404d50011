import type { ReactElement } from 'react';
import type { IconName } from '@/types/icons';
import { listEnumValues } from '@domain/fields';
import { Chip, ChipRow } from './Chip';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  accessibilityLabel?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function toChoices<Value extends string>(labels: Record<Value, string>): Choice<Value>[] {
  return listEnumValues(labels).map((value) => ({ value, label: labels[value] }));
}

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          aria-checked={choice.value === value}
          aria-label={choice.accessibilityLabel}
          label={choice.label}
          icon={choice.icon}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipRow>
  );
}
