import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type ControlledFieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Fields extends FieldValues> = ControlledFieldProps<Fields> & InputProps;

/** `children` are rendered between the label and the input. */
export function TextField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  children,
  ...inputProps
}: TextFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      {children}
      <Input
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        isInvalid={error !== undefined}
        onChangeText={onChange}
        {...inputProps}
      />
    </Field>
  );
}
