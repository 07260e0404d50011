import { useServices } from '@/contexts/services';
import { useSessionManager } from '@/contexts/session';
import type { ResetPasswordFields, SignInFields, SignUpFields } from '@domain/credentials';
import type { AuthResponse } from '@domain/profile';

interface Authentication {
  signIn(fields: SignInFields): Promise<void>;
  signUp(fields: SignUpFields): Promise<void>;
  requestResetCode(email: string): Promise<void>;
  resetPassword(fields: ResetPasswordFields): Promise<void>;
}

/** The requests that a signed-out user can make. */
export function useAuthentication(): Authentication {
  const { apiClient } = useServices();
  const sessionManager = useSessionManager();

  async function startSession(path: string, body: object): Promise<void> {
    const auth = await apiClient.sendRequest<AuthResponse>({ method: 'POST', path, body });
    await sessionManager.start(auth);
  }

  return {
    signIn: (fields) => startSession('/auth/signin', fields),
    signUp: (fields) => startSession('/auth/signup', fields),
    requestResetCode: (email) =>
      apiClient.sendRequest({ method: 'POST', path: '/auth/forgot', body: { email } }),
    resetPassword: (fields) => startSession('/auth/reset', fields),
  };
}
