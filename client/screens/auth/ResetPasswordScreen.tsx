import type { ReactElement } from 'react';
import { EmailField } from '@/components/forms/EmailField';
import { IntroForm } from '@/components/forms/IntroForm';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { TextField } from '@/components/forms/TextField';
import { IconBadge } from '@/components/IconBadge';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import type { AuthScreenProps } from '@/types/routes';
import { RESET_CODE_LIFETIME_MINUTES, resetPasswordSchema } from '@domain/credentials';

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const email = route.params?.email;
  const { resetPassword } = useAuthentication();
  const { form, submission } = useSubmitForm({
    schema: resetPasswordSchema,
    defaultValues: { email, code: '', newPassword: '' },
    send: resetPassword,
  });
  const { control } = form;

  return (
    <IntroForm
      art={<IconBadge icon="mail" size={80} />}
      title="Check your e-mail"
      subtitle={`If ${email ?? 'your address'} has an account, a code is on its way. It works for ${RESET_CODE_LIFETIME_MINUTES} minutes.`}
      submitLabel="Set new password"
      submission={submission}
      secondaryAction={{ label: 'Ask for a new code', onPress: navigation.goBack }}
      onBack={navigation.goBack}
    >
      {!email && <EmailField control={control} name="email" label="E-mail" />}
      <TextField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...focusOnReturn(form, 'newPassword')}
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label="New password"
        {...submitOnReturn(submission)}
      />
    </IntroForm>
  );
}
