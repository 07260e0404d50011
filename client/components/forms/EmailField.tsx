import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField<Fields extends FieldValues>(
  props: TextFieldProps<Fields>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      // Password managers pair a password with the field that is marked as the username.
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
