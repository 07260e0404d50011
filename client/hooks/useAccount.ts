import { noop } from '@tanstack/react-query';
import { useSession } from '@/contexts/session';
import type { ChangePasswordFields } from '@domain/credentials';

interface Account {
  signOut(): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  changePassword(fields: ChangePasswordFields): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useAccount(): Account {
  const { sendRequest, deleteAccount, end: endSession } = useSession();

  return {
    async signOut() {
      // Signing out must work offline, so the result of revoking the token is ignored.
      sendRequest({ method: 'POST', path: '/auth/signout' }).catch(noop);
      await endSession();
    },
    signOutOtherDevices: () => sendRequest({ method: 'POST', path: '/auth/signout-others' }),
    changePassword: (body) => sendRequest({ method: 'POST', path: '/auth/password', body }),
    deleteAccount,
  };
}
