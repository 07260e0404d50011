import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { Text } from '@/components/Text';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAccount } from '@/hooks/useAccount';
import { changePasswordSchema } from '@domain/credentials';

export function ChangePasswordScreen(): ReactElement {
  const { changePassword } = useAccount();
  const { form, submission } = useSubmitForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    send: changePassword,
    onSuccess: useCloseForm('Password changed'),
  });
  const { control } = form;

  return (
    <FormScreen submission={submission}>
      <Text color="muted">You stay signed in here. Your other devices will be signed out.</Text>
      <PasswordField
        control={control}
        name="currentPassword"
        label="Current password"
        {...focusOnReturn(form, 'newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label="New password"
        {...submitOnReturn(submission)}
      />
    </FormScreen>
  );
}
