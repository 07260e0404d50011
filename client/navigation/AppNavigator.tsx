import { useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSession } from '@/contexts/session';
import type { AppRoutes, StackRoute } from '@/types/routes';
import { AppNavigationContainer } from './AppNavigationContainer';
import { AppStack } from './AppStack';
import { appLinking } from './linking';

/** `initialRoute` opens on top of the tabs, instead of the screen that the URL names. */
export function AppNavigator({ initialRoute }: { initialRoute?: StackRoute }): ReactElement {
  const { trackRoute } = useSession();
  const navigationRef = useNavigationContainerRef<AppRoutes>();

  function trackTopRoute(): void {
    const route = navigationRef.getRootState()?.routes.slice(1).at(-1);
    trackRoute(route && { name: route.name, params: route.params });
  }

  return (
    <AppNavigationContainer
      ref={navigationRef}
      linking={appLinking}
      initialState={initialRoute && { routes: [{ name: 'Tabs' }, initialRoute] }}
      onReady={trackTopRoute}
      onStateChange={trackTopRoute}
    >
      <AppStack />
    </AppNavigationContainer>
  );
}
