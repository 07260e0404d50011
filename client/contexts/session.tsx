import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SessionManager, type Session, type SessionState } from '@/lib/sessionManager';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';

const ManagerContext = createContext<SessionManager | undefined>(undefined);
const StateContext = createContext<SessionState | undefined>(undefined);

export function SessionProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [state, setState] = useState<SessionState>({ status: 'loading' });
  const [manager] = useState(() => new SessionManager(services, setState));

  useEffect(() => {
    manager.restore().catch(showBoundary);
  }, [manager, showBoundary]);

  return (
    <ManagerContext value={manager}>
      <StateContext value={state}>{children}</StateContext>
    </ManagerContext>
  );
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(ManagerContext);
}

export function useSessionState(): SessionState {
  return useRequiredContext(StateContext);
}

export function useSession(): Session {
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    throw new Error(`useSession requires status "signedIn", received "${state.status}".`);
  }
  return state.session;
}
