import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceChips, type Choice } from '../ChoiceChips';
import { Field, type ControlledFieldProps } from './Field';

interface ChoiceFieldProps<Fields extends FieldValues> extends ControlledFieldProps<Fields> {
  choices: Choice<unknown>[];
}

export function ChoiceField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  choices,
}: ChoiceFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message} focusRef={ref}>
      <ChoiceChips label={label} choices={choices} value={value} onChange={onChange} />
    </Field>
  );
}
