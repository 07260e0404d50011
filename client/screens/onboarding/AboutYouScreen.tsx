import type { ReactElement } from 'react';
import { EmailField } from '@/components/forms/EmailField';
import { NameField } from '@/components/forms/NameField';
import { PhoneField } from '@/components/forms/PhoneField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { IconBadge } from '@/components/IconBadge';
import { TextButton } from '@/components/TextButton';
import { useProfileForm } from '@/hooks/forms/useProfileForm';
import { useAccount } from '@/hooks/useAccount';
import type { OnboardingScreenProps } from '@/types/routes';
import { OnboardingStep } from './OnboardingStep';

export function AboutYouScreen({ navigation }: OnboardingScreenProps): ReactElement {
  const { signOut } = useAccount();
  const { form, submission } = useProfileForm(() => navigation.navigate('Permission'));
  const { control } = form;

  return (
    <OnboardingStep
      art={<IconBadge icon="user" size={64} />}
      title="About you"
      subtitle="Check your e-mail now: it’s how you get back in, and it can’t be changed later."
      submitLabel="Next"
      submission={submission}
    >
      <NameField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        {...focusOnReturn(form, 'email')}
      />
      <EmailField control={control} name="email" label="E-mail" {...focusOnReturn(form, 'phone')} />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional"
        {...focusOnReturn(form, 'yardName')}
      />
      <NameField
        control={control}
        name="yardName"
        label="Yard name"
        hint="Optional"
        {...submitOnReturn(submission)}
      />
      <TextButton label="Sign out" color="muted" onPress={signOut} />
    </OnboardingStep>
  );
}
