import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { useCompleteOnboarding } from '@/hooks/useProfile';
import { OnboardingStep } from './OnboardingStep';

export function FirstHorseScreen(): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: useCompleteOnboarding() });

  return (
    <OnboardingStep
      art={<Illustration name="horses" maxWidth={260} />}
      title="Now for your horse"
      subtitle="Everything you log belongs to a horse. You can add more of them at any time."
      submitLabel="Add my horse"
      submission={{ submit: mutate, isPending, error }}
    />
  );
}
