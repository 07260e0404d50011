import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { EntryDateField } from '@/components/forms/EntryDateField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { EntryFormLoader } from '@/components/forms/FormLoader';
import { RatingField } from '@/components/forms/RatingField';
import { TextField } from '@/components/forms/TextField';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import type { EntryFormParams, ScreenProps } from '@/types/routes';
import {
  HEALTH_TYPE_LABELS,
  healthRecordCollection,
  type HealthRecord,
} from '@domain/healthRecord';
import { TitleField } from './TitleField';

interface HealthRecordFormProps {
  existing: HealthRecord | undefined;
  params: EntryFormParams;
}

function HealthRecordForm({ existing, params }: HealthRecordFormProps): ReactElement {
  const today = useToday();
  const { form, submission } = useRowForm({
    collection: healthRecordCollection,
    existing,
    prefill: { horseId: useInitialHorseId(params.horseId), date: today, title: '' },
    onSaved: useCloseForm('Health record saved'),
  });
  const { control } = form;
  const horseId = useWatch({ control, name: 'horseId' });
  const [lastRecord] = useRecentEntries(healthRecordCollection, { horseId });

  return (
    <EntryFormScreen form={form} submission={submission}>
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(HEALTH_TYPE_LABELS)}
      />
      <TitleField form={form} />
      <RatingField
        control={control}
        name="rating"
        label="Health rating"
        lastRating={horseId && !existing ? lastRecord?.rating : undefined}
      />
      <EntryDateField control={control} name="date" label="Date" />
      <DateField
        isClearable
        control={control}
        name="followUpDate"
        label="Follow-up date"
        hint="Optional"
        minDay={today}
      />
      <TextField multiline control={control} name="notes" label="Notes" hint="Optional" />
    </EntryFormScreen>
  );
}

export function HealthRecordFormScreen({
  route: { params = {} },
}: ScreenProps<'HealthRecordForm'>): ReactElement {
  return (
    <EntryFormLoader collection={healthRecordCollection} id={params.id}>
      {(existing) => <HealthRecordForm existing={existing} params={params} />}
    </EntryFormLoader>
  );
}
