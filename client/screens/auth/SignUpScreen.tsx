import type { ReactElement } from 'react';
import { Logo } from '@/components/art/Logo';
import { EmailField } from '@/components/forms/EmailField';
import { IntroForm } from '@/components/forms/IntroForm';
import { NameField } from '@/components/forms/NameField';
import { PasswordField } from '@/components/forms/PasswordField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { TextButton } from '@/components/TextButton';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import { useOpenPrivacyPolicy } from '@/hooks/useOpenPrivacyPolicy';
import type { AuthScreenProps } from '@/types/routes';
import { signUpSchema } from '@domain/credentials';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { signUp } = useAuthentication();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  const { form, submission } = useSubmitForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email: '', password: '' },
    send: signUp,
  });
  const { control } = form;

  return (
    <IntroForm
      art={<Logo size={80} />}
      title="Create your account"
      subtitle="One place for every visit and every ride."
      submitLabel="Create account"
      submission={submission}
      onBack={navigation.goBack}
    >
      <NameField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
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
      <TextButton label="Privacy policy" onPress={openPrivacyPolicy} />
    </IntroForm>
  );
}
