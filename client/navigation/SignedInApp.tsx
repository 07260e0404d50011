import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '@/components/feedback/DialogHost';
import { ToastHost } from '@/components/feedback/ToastHost';
import { HorseFilterProvider } from '@/contexts/horseFilter';
import { QueryCacheProvider } from '@/contexts/queryCache';
import { useSession } from '@/contexts/session';
import { useProfile } from '@/hooks/useProfile';
import { AppNavigator } from './AppNavigator';
import { OnboardingNavigator } from './OnboardingNavigator';

function OnboardingSwitch(): ReactElement {
  const { resumeRoute } = useSession();
  const isOnboarding = useProfile().onboardedAt === null;
  const [hasStartedInOnboarding] = useState(isOnboarding);

  if (isOnboarding) return <OnboardingNavigator />;
  return (
    <AppNavigator initialRoute={hasStartedInOnboarding ? { name: 'HorseForm' } : resumeRoute} />
  );
}

/** Everything that holds a user's data in memory. It unmounts when the session ends. */
export function SignedInApp(): ReactElement {
  return (
    <QueryCacheProvider>
      <HorseFilterProvider>
        <DialogHost>
          <ToastHost>
            <GestureHandlerRootView>
              <OnboardingSwitch />
            </GestureHandlerRootView>
          </ToastHost>
        </DialogHost>
      </HorseFilterProvider>
    </QueryCacheProvider>
  );
}
