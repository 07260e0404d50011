import { lazy, Suspense, type ReactElement } from 'react';
import { useSessionState } from '@/contexts/session';
import { AuthNavigator } from './AuthNavigator';

// A separate web chunk, so that sign-in does not wait for it.
const SignedInApp = lazy(() => import('./SignedInApp'));

export function SessionSwitch(): ReactElement | null {
  const state = useSessionState();
  if (state.status === 'loading') return null;
  if (state.status === 'signedOut') return <AuthNavigator />;
  return (
    <Suspense>
      <SignedInApp key={state.session.token} />
    </Suspense>
  );
}
