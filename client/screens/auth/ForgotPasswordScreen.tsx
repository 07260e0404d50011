import type { ReactElement } from 'react';
import { EmailField } from '@/components/forms/EmailField';
import { IntroForm } from '@/components/forms/IntroForm';
import { submitOnReturn } from '@/components/forms/returnKey';
import { IconBadge } from '@/components/IconBadge';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAuthentication } from '@/hooks/useAuthentication';
import type { AuthScreenProps } from '@/types/routes';
import { forgotPasswordSchema } from '@domain/credentials';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { requestResetCode } = useAuthentication();
  const { form, submission } = useSubmitForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: route.params?.email ?? '' },
    send: async ({ email }) => {
      await requestResetCode(email);
      navigation.navigate('ResetPassword', { email });
    },
  });

  return (
    <IntroForm
      art={<IconBadge icon="key" size={80} />}
      title="Forgot your password?"
      subtitle="We’ll e-mail you a code to choose a new one."
      submitLabel="Send code"
      submission={submission}
      secondaryAction={{
        label: 'I already have a code',
        onPress: form.handleSubmit(({ email }) => navigation.navigate('ResetPassword', { email })),
      }}
      onBack={navigation.goBack}
    >
      <EmailField
        control={form.control}
        name="email"
        label="E-mail"
        {...submitOnReturn(submission)}
      />
    </IntroForm>
  );
}
