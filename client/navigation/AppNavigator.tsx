import { StackActions, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { useNotificationSync } from '@/hooks/useNotificationSync';
import type { AppRoutes, StackRoute } from '@/types/routes';
import { AppNavigationContainer } from './AppNavigationContainer';
import { AppStack } from './AppStack';
import { appLinking, resolveLink } from './linking';

/** `initialRoute` opens on top of the tabs, instead of the screen that the URL names. */
export function AppNavigator({ initialRoute }: { initialRoute?: StackRoute }): ReactElement {
  const { trackRoute } = useSession();
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const { reminders } = useServices();
  const [isReady, setIsReady] = useState(false);
  useNotificationSync();

  useEffect(() => {
    if (!isReady) return;
    return reminders?.subscribeToTaps((link) => {
      const route = resolveLink(link);
      // A push leaves an open form intact beneath the new screen.
      if (route) navigationRef.dispatch(StackActions.push(route.name, route.params));
    });
  }, [isReady, navigationRef, reminders]);

  function trackTopRoute(): void {
    const route = navigationRef.getRootState()?.routes.slice(1).at(-1);
    trackRoute(route && { name: route.name, params: route.params });
  }

  return (
    <AppNavigationContainer
      ref={navigationRef}
      linking={appLinking}
      initialState={initialRoute && { routes: [{ name: 'Tabs' }, initialRoute] }}
      onReady={() => {
        trackTopRoute();
        setIsReady(true);
      }}
      onStateChange={trackTopRoute}
    >
      <AppStack />
    </AppNavigationContainer>
  );
}
