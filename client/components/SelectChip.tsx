import type { ReactElement } from 'react';
import { useDialog } from '@/contexts/dialog';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceChips';

/** Shows the current choice, and opens a dialog with all of them. */
export function SelectChip<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const showDialog = useDialog();
  const selectedLabel = choices.find((choice) => choice.value === value)?.label ?? label;

  function showChoices(): void {
    showDialog({
      title: label,
      actions: choices.map((choice) => ({
        label: choice.label,
        icon: choice.value === value ? 'check' : undefined,
        variant: choice.value === value ? 'primary' : 'secondary',
        onPress: () => onChange(choice.value),
      })),
    });
  }

  return (
    <Chip
      aria-label={`${label}: ${selectedLabel}`}
      label={selectedLabel}

      trailingIcon="chevron-down"
      isSelected={value !== undefined}
      onPress={showChoices}
    />
  );
}
