import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { Submission } from '@/hooks/forms/useSubmitForm';

/** Input props that make the return key move to the field `name`. */
export function focusOnReturn<Fields extends FieldValues>(
  form: UseFormReturn<Fields>,
  name: Path<Fields>,
): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(name),
  };
}

/** Input props that make the return key submit the form. */
export function submitOnReturn({ submit }: Submission): TextInputProps {
  return { enterKeyHint: 'done', onSubmitEditing: submit };
}
