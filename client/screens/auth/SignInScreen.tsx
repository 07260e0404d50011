import type { ReactElement } from 'react';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { TextButton } from '@/components/TextButton';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import type { AuthScreenProps } from '@/types/routes';
import { signInSchema } from '@domain/account';
import { AuthForm } from './AuthForm';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { signIn } = useAuthentication();
  const { form, submission } = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    send: signIn,
  });
  const { control } = form;

  return (
    <AuthForm
      title="Trotwell"
      subtitle="Your horse’s care and training diary."
      submitLabel="Sign in"
      submission={submission}
    >
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        {...focusOnReturn(form, 'password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        {...submitOnReturn(submission)}
      />
      <TextButton
        label="New here? Create an account"
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthForm>
  );
}
