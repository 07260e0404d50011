import type { ApiRequest, SendRequest } from '@/types/apiClient';
import type { StackRoute } from '@/types/routes';
import type { Services } from '@/types/services';
import type { AuthResponse, Profile } from '@domain/profile';
import { hasStatus } from './apiError';
import { reportError } from './crashReports';
import { NotificationReconciler } from './notifications/reconciler';
import { deleteCachedPhotos } from './photos/photoFiles';
import { deleteSharedFiles } from './sharing';
import { accountStorage, clearAccountData, createUserStorage, type JsonStorage } from './storage';

export interface Session {
  token: string;
  /** The profile as last stored, which lets the app start without a network. */
  storedProfile: Profile;
  /** The screen that this user was on when the previous session expired. */
  resumeRoute: StackRoute | undefined;
  storage: JsonStorage;
  /** Undefined where the platform cannot schedule notifications. */
  notifications: NotificationReconciler | undefined;
  /** Adds the token. A 401 ends the session. */
  sendRequest: SendRequest;
  storeProfile(profile: Profile): Promise<void>;
  trackRoute(route: StackRoute | undefined): void;
  deleteAccount(): Promise<void>;
  /** Removes the account from this device. It sends no request. */
  end(): Promise<void>;
}

/** What remains on the device after a 401, until the next sign-in. */
export interface ExpiredSession {
  userId: string;
  email: string;
  route: StackRoute | undefined;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; expiredSession: ExpiredSession | undefined }
  | { status: 'signedIn'; session: Session };

const PROFILE_KEY = 'profile';
const EXPIRED_SESSION_KEY = 'expiredSession';

export class SessionManager {
  constructor(
    private readonly services: Services,
    private readonly onStateChange: (state: SessionState) => void,
  ) {}

  async restore(): Promise<void> {
    const [token, profile] = await Promise.all([
      this.services.tokenStore.read(),
      accountStorage.read<Profile>(PROFILE_KEY),
    ]);
    if (token && profile) {
      this.activate({ token, profile });
    } else {
      // Completes an interrupted sign-out, and drops a keychain token that survived a reinstall.
      await this.clearDevice(await accountStorage.read<ExpiredSession>(EXPIRED_SESSION_KEY));
    }
  }

  async start(auth: AuthResponse): Promise<void> {
    const expiredSession = await accountStorage.read<ExpiredSession>(EXPIRED_SESSION_KEY);
    const isSameUser = expiredSession?.userId === auth.profile.id;
    await clearAccountData(auth.profile.id);
    await this.services.tokenStore.write(auth.token);
    await accountStorage.write(PROFILE_KEY, auth.profile);
    this.activate(auth, isSameUser ? expiredSession.route : undefined);
  }

  private activate({ token, profile }: AuthResponse, resumeRoute?: StackRoute): void {
    const { apiClient, tokenStore, reminders, crashReporter } = this.services;
    const lifetime = new AbortController();
    let currentRoute = resumeRoute;
    let isDeletionRequested = false;

    // Another browser tab can end or replace the stored session.
    const isCurrent = async (): Promise<boolean> => (await tokenStore.read()) === token;

    const endSession = async (expiredSession?: ExpiredSession): Promise<void> => {
      if (lifetime.signal.aborted) return;
      lifetime.abort();
      await session.notifications?.stop();
      if (await isCurrent()) await this.clearDevice(expiredSession);
      else await this.restore();
    };

    async function sendRequest<Body>(request: ApiRequest): Promise<Body> {
      try {
        return await apiClient.sendRequest<Body>({ ...request, token });
      } catch (error) {
        const { id: userId, email } = session.storedProfile;
        const expiredSession = { userId, email, route: currentRoute };
        if (hasStatus(error, 401))
          await endSession(isDeletionRequested ? undefined : expiredSession);
        throw error;
      }
    }

    const storage = createUserStorage(profile.id, lifetime.signal);
    const session: Session = {
      token,
      storedProfile: profile,
      resumeRoute,
      storage,
      notifications:
        reminders &&
        new NotificationReconciler({
          reminders,
          storage,
          sendRequest,
          onError: (error) => reportError(crashReporter, error),
        }),
      sendRequest,
      async storeProfile(latestProfile) {
        if (!(await isCurrent())) return endSession();
        session.storedProfile = latestProfile;
        if (!lifetime.signal.aborted) await accountStorage.write(PROFILE_KEY, latestProfile);
      },
      trackRoute(route) {
        currentRoute = route;
      },
      async deleteAccount() {
        // If the response is lost, a later 401 means that the account is gone, not expired.
        isDeletionRequested = true;
        await sendRequest({ method: 'DELETE', path: '/me' });
        await endSession();
      },
      end: () => endSession(),
    };
    this.onStateChange({ status: 'signedIn', session });
  }

  private async clearDevice(expiredSession: ExpiredSession | undefined): Promise<void> {
    // One failed step must not block the others. The next launch repeats all of them.
    await Promise.allSettled([
      this.services.tokenStore.clear(),
      clearAccountData(expiredSession?.userId),
      this.services.reminders?.clear(),
      deleteSharedFiles(),
      deleteCachedPhotos(),
    ]);
    if (expiredSession) await accountStorage.write(EXPIRED_SESSION_KEY, expiredSession);
    this.onStateChange({ status: 'signedOut', expiredSession });
  }
}
