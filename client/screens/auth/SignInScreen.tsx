import type { ReactElement } from 'react';
import { Logo } from '@/components/art/Logo';
import { Banner } from '@/components/feedback/Banner';
import { EmailField } from '@/components/forms/EmailField';
import { IntroForm } from '@/components/forms/IntroForm';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { TextButton } from '@/components/TextButton';
import { useSessionState } from '@/contexts/session';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import type { AuthScreenProps } from '@/types/routes';
import { signInSchema } from '@domain/credentials';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const state = useSessionState();
  const expiredSession = state.status === 'signedOut' ? state.expiredSession : undefined;
  const { signIn } = useAuthentication();
  const { form, submission } = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: expiredSession?.email ?? '', password: '' },
    send: signIn,
  });
  const { control } = form;

  return (
    <IntroForm
      art={<Logo size={80} />}
      title="Trotwell"
      subtitle="Your horse’s care and training diary."
      submitLabel="Sign in"
      submission={submission}
      secondaryAction={{
        label: 'New here? Create an account',
        onPress: () => navigation.navigate('SignUp'),
      }}
    >
      {expiredSession && (
        <Banner
          icon="lock"
          title="You’ve been signed out"
          message="This sign-in expired or was ended from another device. Signing in brings your reminders back."
        />
      )}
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
        label="Forgot password?"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </IntroForm>
  );
}
