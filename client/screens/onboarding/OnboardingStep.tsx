import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { IntroForm } from '@/components/forms/IntroForm';
import { ProgressDots } from '@/components/ProgressDots';

export function OnboardingStep(props: ComponentProps<typeof IntroForm>): ReactElement {
  const navigation = useNavigation();
  const stepNames = useNavigationState((state) => state.routeNames);
  const index = stepNames.indexOf(useRoute().name);

  return (
    <IntroForm
      progress={<ProgressDots index={index} count={stepNames.length} />}
      onBack={index > 0 ? navigation.goBack : undefined}
      {...props}
    />
  );
}
