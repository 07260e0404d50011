import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EntryDateField } from '@/components/forms/EntryDateField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { EntryFormLoader } from '@/components/forms/FormLoader';
import { IntegerField } from '@/components/forms/IntegerField';
import { RatingField } from '@/components/forms/RatingField';
import { TextField } from '@/components/forms/TextField';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import type { EntryFormParams, ScreenProps } from '@/types/routes';
import {
  TRAINING_TYPE_LABELS,
  trainingSessionCollection,
  type TrainingSession,
} from '@domain/trainingSession';

interface SessionFormProps {
  existing: TrainingSession | undefined;
  params: EntryFormParams;
}

function SessionForm({ existing, params }: SessionFormProps): ReactElement {
  const { form, submission } = useRowForm({
    collection: trainingSessionCollection,
    existing,
    prefill: { horseId: useInitialHorseId(params.horseId), date: useToday() },
    onSaved: useCloseForm('Session saved'),
  });
  const { control } = form;
  const horseId = useWatch({ control, name: 'horseId' });
  const [lastSession] = useRecentEntries(trainingSessionCollection, { horseId });

  return (
    <EntryFormScreen form={form} submission={submission}>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(TRAINING_TYPE_LABELS)}
      />
      <EntryDateField control={control} name="date" label="Date" />
      <IntegerField control={control} name="durationMin" label="Minutes" hint="Optional" />
      <RatingField
        control={control}
        name="rating"
        label="Performance rating"
        lastRating={horseId && !existing ? lastSession?.rating : undefined}
      />
      <TextField multiline control={control} name="notes" label="Notes" hint="Optional" />
    </EntryFormScreen>
  );
}

export function SessionFormScreen({
  route: { params = {} },
}: ScreenProps<'TrainingSessionForm'>): ReactElement {
  return (
    <EntryFormLoader collection={trainingSessionCollection} id={params.id}>
      {(existing) => <SessionForm existing={existing} params={params} />}
    </EntryFormLoader>
  );
}
