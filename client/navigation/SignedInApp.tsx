import type { ReactElement } from 'react';
import { DialogHost } from '@/components/feedback/DialogHost';
import { ToastHost } from '@/components/feedback/ToastHost';
import { HorseFilterProvider } from '@/contexts/horseFilter';
import { QueryCacheProvider } from '@/contexts/queryCache';
import { AppNavigationContainer } from './AppNavigationContainer';
import { AppStack } from './AppStack';
import { appLinking } from './linking';

/** Everything that holds a user's data in memory. It unmounts when the session ends. */
export default function SignedInApp(): ReactElement {
  return (
    <QueryCacheProvider>
      <HorseFilterProvider>
        <DialogHost>
          <ToastHost>
            <AppNavigationContainer linking={appLinking}>
              <AppStack />
            </AppNavigationContainer>
          </ToastHost>
        </DialogHost>
      </HorseFilterProvider>
    </QueryCacheProvider>
  );
}
