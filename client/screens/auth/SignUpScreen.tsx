import type { ReactElement } from 'react';
import { EmailField } from '@/components/forms/EmailField';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { TextField } from '@/components/forms/TextField';
import { TextButton } from '@/components/TextButton';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import type { AuthScreenProps } from '@/types/routes';
import { signUpSchema } from '@domain/account';
import { AuthForm } from './AuthForm';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { signUp } = useAuthentication();
  const { form, submission } = useSubmitForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    send: signUp,
  });
  const { control } = form;

  return (
    <AuthForm
      title="Create your account"
      subtitle="One place for every visit and every ride."
      submitLabel="Create account"
      submission={submission}
    >
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...focusOnReturn(form, 'email')}
      />
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        {...focusOnReturn(form, 'password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label="Password"
        {...submitOnReturn(submission)}
      />
      <TextButton label="I already have an account" onPress={() => navigation.popTo('SignIn')} />
    </AuthForm>
  );
}
