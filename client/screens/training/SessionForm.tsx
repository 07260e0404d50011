import type { ReactElement } from 'react';
import { toChoices } from '@/components/ChoiceChips';
import { DraftList } from '@/components/entries/DraftList';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EntryDateField } from '@/components/forms/EntryDateField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { IntegerField } from '@/components/forms/IntegerField';
import { RatingField } from '@/components/forms/RatingField';
import { TextField } from '@/components/forms/TextField';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import type { Draft } from '@/lib/drafts';
import {
  TRAINING_TYPE_LABELS,
  trainingSessionCollection,
  type TrainingSession,
  type TrainingSessionFields,
} from '@domain/trainingSession';
import { PreviousNote } from './PreviousNote';
import { useCloseWithSummary } from './useCloseWithSummary';
import { useSessionDefaults } from './useSessionDefaults';

const DURATION_PRESETS = [20, 30, 45, 60].map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `${value} minutes`,
}));

interface SessionFormProps {
  existing?: TrainingSession;
  draft?: Draft;
  prefill?: Partial<TrainingSessionFields>;
}

export function SessionForm({ existing, draft, prefill = {} }: SessionFormProps): ReactElement {
  const closeWithToast = useCloseForm('Session saved');
  const closeWithSummary = useCloseWithSummary();
  const rowForm = useDraftForm({
    kind: 'training',
    draft,
    collection: trainingSessionCollection,
    existing,
    prefill: { date: useToday(), ...prefill, horseId: useInitialHorseId(prefill.horseId) },
    onSaved: existing ? closeWithToast : closeWithSummary,
  });
  const { control } = rowForm.form;
  const isBlank = !existing && !draft;
  const lastSession = useSessionDefaults(rowForm.form, isBlank && !prefill.type);
  const previousSession = existing ? undefined : lastSession;

  return (
    <EntryFormScreen
      {...rowForm}
      header={isBlank && <DraftList openForm={{ kind: 'training', id: rowForm.id }} />}
    >
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(TRAINING_TYPE_LABELS)}
      />
      <IntegerField
        control={control}
        name="durationMin"
        label="Minutes"
        hint="Optional"
        placeholder="Other"
        presets={DURATION_PRESETS}
      />
      <RatingField
        control={control}
        name="rating"
        label="Performance rating"
        lastRating={previousSession?.rating}
      />
      <EntryDateField control={control} name="date" label="Date" />
      {previousSession && <PreviousNote session={previousSession} />}
      <TextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        hint="Optional"
        placeholder="How did it go? What’s next?"
      />
    </EntryFormScreen>
  );
}
