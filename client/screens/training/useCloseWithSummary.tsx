import { useDialog } from '@/contexts/dialog';
import { useToast } from '@/contexts/toast';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorses } from '@/hooks/useHorses';
import type { TrainingSession } from '@domain/trainingSession';
import { SessionSummary } from './SessionSummary';

/** Returns a callback that goes back and shows a summary of the new session. */
export function useCloseWithSummary(): (session: TrainingSession) => void {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const showDialog = useDialog();
  const horses = useHorses() ?? [];

  function logForAnotherHorse(loggedHorseId: string): void {
    const actions = horses
      .filter(({ id }) => id !== loggedHorseId)
      .map(({ id, name }) => ({
        label: name,
        onPress: () => navigation.push('TrainingSessionForm', { horseId: id }),
      }));
    if (actions.length === 1) actions[0]?.onPress();
    else showDialog({ title: 'Which horse?', actions });
  }

  return (session) => {
    const action = {
      label: 'Log for another horse',
      onPress: () => logForAnotherHorse(session.horseId),
    };
    showToast({
      message: 'Session saved',
      details: <SessionSummary session={session} />,
      action: horses.length > 1 ? action : undefined,
    });
    navigation.goBack();
  };
}
