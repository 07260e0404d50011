import { useEffect, useEffectEvent } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import {
  trainingSessionCollection,
  type TrainingSession,
  type TrainingSessionFields,
} from '@domain/trainingSession';

/**
 * Returns the picked horse's last session. If `shouldApplyDefaults`, also picks the horse last
 * trained, and copies that session's type and duration unless the user has changed them.
 */
export function useSessionDefaults(
  { control, getFieldState, resetField }: UseFormReturn<TrainingSessionFields>,
  shouldApplyDefaults: boolean,
): TrainingSession | undefined {
  const horseId: string | undefined = useWatch({ control, name: 'horseId' });
  const allSessions = useRecentEntries(trainingSessionCollection, {});
  const horseSessions = useRecentEntries(trainingSessionCollection, { horseId });
  const lastSession = [...allSessions, ...horseSessions].find(
    (session) => session.horseId === horseId,
  );
  const lastHorseId = allSessions[0]?.horseId;

  useEffect(() => {
    if (shouldApplyDefaults && !horseId && lastHorseId)
      resetField('horseId', { defaultValue: lastHorseId });
  }, [horseId, lastHorseId, resetField, shouldApplyDefaults]);

  const copyLastSession = useEffectEvent(() => {
    for (const name of ['type', 'durationMin'] as const) {
      const { isDirty, isTouched } = getFieldState(name);
      if (!isDirty && !isTouched) resetField(name, { defaultValue: lastSession?.[name] });
    }
  });

  // Once for each horse, so that a refetch does not change the form just before a tap on Save.
  const defaultsHorseId = shouldApplyDefaults && lastSession?.horseId;
  useEffect(() => {
    if (defaultsHorseId) copyLastSession();
  }, [defaultsHorseId]);

  return lastSession;
}
