import { lazy, Suspense, type ReactElement } from 'react';
import { useSessionState } from '@/contexts/session';
import { useWalkthroughSeen } from '@/hooks/useWalkthroughSeen';
import { WalkthroughScreen } from '@/screens/walkthrough/WalkthroughScreen';
import { AuthNavigator } from './AuthNavigator';

const SignedInApp = lazy(async () => ({ default: (await import('./deferredChunk')).SignedInApp }));
const WalkthroughCarousel = lazy(async () => ({
  default: (await import('./deferredChunk')).WalkthroughCarousel,
}));

function SignedOutApp(): ReactElement | null {
  const [isWalkthroughSeen, markWalkthroughSeen] = useWalkthroughSeen();
  if (isWalkthroughSeen === undefined) return null;
  if (isWalkthroughSeen) return <AuthNavigator />;
  return <WalkthroughScreen CardPager={WalkthroughCarousel} onFinish={markWalkthroughSeen} />;
}

export function SessionSwitch(): ReactElement | null {
  const state = useSessionState();
  if (state.status === 'loading') return null;
  if (state.status === 'signedOut') return <SignedOutApp />;
  return (
    <Suspense>
      <SignedInApp key={state.session.token} />
    </Suspense>
  );
}
