import type { ReactElement } from 'react';
import { DraftLoader, EntryFormLoader } from '@/components/forms/FormLoader';
import { prefillHealthRecord } from '@/lib/prefills';
import type { ScreenProps } from '@/types/routes';
import { appointmentCollection } from '@domain/appointment';
import { healthRecordCollection } from '@domain/healthRecord';
import { HealthRecordForm } from './HealthRecordForm';

export function HealthRecordFormScreen({ route }: ScreenProps<'HealthRecordForm'>): ReactElement {
  const { id, horseId, draftId, recheckOfId, appointmentId } = route.params ?? {};

  if (appointmentId) {
    return (
      <EntryFormLoader collection={appointmentCollection} id={appointmentId}>
        {(appointment) => (
          <HealthRecordForm prefill={appointment && prefillHealthRecord(appointment)} />
        )}
      </EntryFormLoader>
    );
  }

  if (draftId) {
    return (
      <DraftLoader draftId={draftId}>{(draft) => <HealthRecordForm draft={draft} />}</DraftLoader>
    );
  }

  if (recheckOfId) {
    return (
      <EntryFormLoader collection={healthRecordCollection} id={recheckOfId}>
        {(parent) => (
          <HealthRecordForm
            prefill={{ horseId, recheckOfId, type: parent?.type, title: parent?.title }}
          />
        )}
      </EntryFormLoader>
    );
  }

  return (
    <EntryFormLoader collection={healthRecordCollection} id={id}>
      {(existing) => <HealthRecordForm existing={existing} prefill={{ horseId }} />}
    </EntryFormLoader>
  );
}
