import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps<Fields extends FieldValues> = TextFieldProps<Fields> & { isNew?: boolean };

export function PasswordField<Fields extends FieldValues>({
  isNew,
  ...props
}: PasswordFieldProps<Fields>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={isNew ? '8 characters or more' : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
