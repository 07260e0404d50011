import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** For proper nouns, which autocorrect would change. */
export function NameField<Fields extends FieldValues>(props: TextFieldProps<Fields>): ReactElement {
  return <TextField autoCapitalize="words" autoComplete="off" autoCorrect={false} {...props} />;
}
