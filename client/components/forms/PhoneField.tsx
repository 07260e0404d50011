import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function PhoneField<Fields extends FieldValues>(
  props: TextFieldProps<Fields>,
): ReactElement {
  return <TextField inputMode="tel" autoComplete="tel" {...props} />;
}
