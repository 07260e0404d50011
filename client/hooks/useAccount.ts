import { noop } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';

interface Account {
  signOut(): Promise<void>;
}

export function useAccount(): Account {
  const { sendRequest, end: endSession } = useSession();

  return {
    async signOut() {
      // Signing out must work offline, so the result of revoking the token is ignored.
      sendRequest({ method: 'POST', path: '/auth/signout' }).catch(noop);
      await endSession();
    },
  };
}
