import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Illustration } from '@/components/art/Illustration';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { storePermission } from '@/lib/notifications/storedPermission';
import type { OnboardingScreenProps } from '@/types/routes';
import { OnboardingStep } from './OnboardingStep';

const EXPLANATIONS = {
  undetermined: 'Reminders need your permission to send notifications.',
  granted: 'Notifications are on, so you’re all set.',
  denied: 'Notifications are off. You can turn them on in your phone’s settings.',
  unsupported: 'Reminders ring in the phone app. Here, you’ll see what’s due on the Dashboard.',
};

export function PermissionScreen({ navigation }: OnboardingScreenProps): ReactElement {
  const { permission = 'undetermined', requestPermission } = useNotificationPermission();
  const canAsk = permission === 'undetermined';
  const openNextStep = (): void => navigation.navigate('FirstHorse');
  const { mutate, isPending, error } = useMutation({
    mutationFn: requestPermission,
    onSuccess: openNextStep,
  });

  function postponePermission(): void {
    void storePermission('undetermined');
    openNextStep();
  }

  return (
    <OnboardingStep
      art={<Illustration name="calendar" maxWidth={260} />}
      title="Never miss what’s due"
      subtitle={`Trotwell tells you when the farrier, a jab or a recheck is due. ${EXPLANATIONS[permission]}`}
      submitLabel={canAsk ? 'Allow notifications' : 'Next'}
      submission={{ submit: canAsk ? mutate : openNextStep, isPending, error }}
      secondaryAction={canAsk ? { label: 'Not now', onPress: postponePermission } : undefined}
    />
  );
}
