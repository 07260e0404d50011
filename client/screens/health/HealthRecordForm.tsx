import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { toChoices } from '@/components/ChoiceChips';
import { DraftList } from '@/components/entries/DraftList';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { EntryDateField } from '@/components/forms/EntryDateField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { RatingField } from '@/components/forms/RatingField';
import { TextField } from '@/components/forms/TextField';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useDraftForm } from '@/hooks/forms/useDraftForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import { useRecentEntries } from '@/hooks/useRecentEntries';
import type { Draft } from '@/lib/drafts';
import {
  HEALTH_TYPE_LABELS,
  healthRecordCollection,
  type HealthRecord,
  type HealthRecordFields,
} from '@domain/healthRecord';
import { ChainWarning } from './ChainWarning';
import { FollowUpFields } from './FollowUpFields';
import { RecheckField } from './RecheckField';
import { clearSuggestedTitle, TitleField } from './TitleField';
import { useKeepFollowUpInterval } from './useKeepFollowUpInterval';

interface HealthRecordFormProps {
  existing?: HealthRecord;
  draft?: Draft;
  prefill?: Partial<HealthRecordFields>;
}

export function HealthRecordForm({
  existing,
  draft,
  prefill = {},
}: HealthRecordFormProps): ReactElement {
  const rowForm = useDraftForm({
    kind: 'health',
    draft,
    collection: healthRecordCollection,
    existing,
    prefill: {
      date: useToday(),
      title: '',
      ...prefill,
      horseId: useInitialHorseId(prefill.horseId),
    },
    onSaved: useCloseForm('Health record saved'),
  });
  const { form } = rowForm;
  const { control } = form;
  const horseId = useWatch({ control, name: 'horseId' });
  const [lastRecord] = useRecentEntries(healthRecordCollection, { horseId });
  useKeepFollowUpInterval(form);

  function resetRecheckLink(): void {
    const isPrefilledHorse = form.getValues('horseId') === prefill.horseId;
    form.setValue('recheckOfId', isPrefilledHorse ? (prefill.recheckOfId ?? null) : null);
  }

  return (
    <EntryFormScreen
      {...rowForm}
      header={!existing && !draft && <DraftList openForm={{ kind: 'health', id: rowForm.id }} />}
      onHorseChanged={existing ? undefined : resetRecheckLink}
    >
      {existing && existing.horseId !== horseId && <ChainWarning recordId={existing.id} />}
      <ChoiceField
        control={control}
        name="type"
        label="Type"
        choices={toChoices(HEALTH_TYPE_LABELS)}
        onChanged={() => clearSuggestedTitle(form)}
      />
      {!existing && <RecheckField control={control} />}
      <TitleField form={form} />
      <RatingField
        control={control}
        name="rating"
        label="Health rating"
        lastRating={horseId && !existing ? lastRecord?.rating : undefined}
      />
      <EntryDateField control={control} name="date" label="Date" />
      <FollowUpFields control={control} existing={existing} />
      <TextField multiline control={control} name="notes" label="Notes" hint="Optional" />
    </EntryFormScreen>
  );
}
