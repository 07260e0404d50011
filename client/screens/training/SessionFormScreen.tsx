import type { ReactElement } from 'react';
import { DraftLoader, EntryFormLoader } from '@/components/forms/FormLoader';
import { prefillSession } from '@/lib/prefills';
import type { ScreenProps } from '@/types/routes';
import { appointmentCollection } from '@domain/appointment';
import { trainingSessionCollection } from '@domain/trainingSession';
import { SessionForm } from './SessionForm';

export function SessionFormScreen({ route }: ScreenProps<'TrainingSessionForm'>): ReactElement {
  const { id, horseId, draftId, repeatOfId, appointmentId } = route.params ?? {};

  if (appointmentId) {
    return (
      <EntryFormLoader collection={appointmentCollection} id={appointmentId}>
        {(appointment) => <SessionForm prefill={appointment && prefillSession(appointment)} />}
      </EntryFormLoader>
    );
  }

  if (draftId) {
    return <DraftLoader draftId={draftId}>{(draft) => <SessionForm draft={draft} />}</DraftLoader>;
  }

  if (repeatOfId) {
    return (
      <EntryFormLoader collection={trainingSessionCollection} id={repeatOfId}>
        {(original) => (
          <SessionForm
            prefill={{
              horseId: original?.horseId,
              type: original?.type,
              durationMin: original?.durationMin,
            }}
          />
        )}
      </EntryFormLoader>
    );
  }

  return (
    <EntryFormLoader collection={trainingSessionCollection} id={id}>
      {(existing) => <SessionForm existing={existing} prefill={{ horseId }} />}
    </EntryFormLoader>
  );
}
