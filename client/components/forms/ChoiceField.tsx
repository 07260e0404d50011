import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips, type Choice } from '../ChoiceChips';
import { Field, type ControlledFieldProps } from './Field';

interface ChoiceFieldProps<Fields extends FieldValues> extends ControlledFieldProps<Fields> {
  choices: Choice<unknown>[];
  onChanged?(): void;
}

export function ChoiceField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
  onChanged,
}: ChoiceFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  function selectChoice(nextValue: unknown): void {
    markTouched();
    if (nextValue === value) return;
    onChange(nextValue);
    onChanged?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={error?.message} focusRef={ref}>
      <ChoiceChips label={label} choices={choices} value={value} onChange={selectChoice} />
    </Field>
  );
}
