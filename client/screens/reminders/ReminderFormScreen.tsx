import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { DateField } from '@/components/forms/DateField';
import { EntryFormScreen } from '@/components/forms/EntryFormScreen';
import { EntryFormLoader } from '@/components/forms/FormLoader';
import { InstantField } from '@/components/forms/InstantField';
import { IntegerField } from '@/components/forms/IntegerField';
import { SwitchField } from '@/components/forms/SwitchField';
import { TextField } from '@/components/forms/TextField';
import { ReminderNotice } from '@/components/notifications/ReminderNotice';
import { useNow } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useInitialHorseId } from '@/hooks/useHorses';
import { suggestStartTime } from '@/lib/prefills';
import { getFirstOccurrence, listOccurrences, toLocalDateTime } from '@/lib/recurrence';
import type { ScreenProps } from '@/types/routes';
import {
  recurringReminderCollection,
  REPEAT_LABELS,
  scheduleSchema,
  type RecurringReminder,
  type RecurringReminderFields,
} from '@domain/recurringReminder';

function NextOccurrenceNotice({
  control,
}: {
  control: Control<RecurringReminderFields>;
}): ReactElement | null {
  const now = useNow();
  const schedule = scheduleSchema.safeParse(useWatch({ control })).data;
  if (!schedule?.active) return null;
  return (
    <ReminderNotice
      times={listOccurrences(schedule, { from: now, maxCount: 1 })}
      tooLateMessage="No reminder is left before the end date."
    />
  );
}

interface ReminderFormProps {
  existing: RecurringReminder | undefined;
  horseId: string | undefined;
}

function ReminderForm({ existing, horseId }: ReminderFormProps): ReactElement {
  const firstAt = suggestStartTime();
  const { form, submission } = useRowForm({
    collection: recurringReminderCollection,
    // In another time zone, the form shows the clock time at which the reminder fires there.
    existing: existing && { ...existing, firstAt: getFirstOccurrence(existing).toISOString() },
    prefill: {
      horseId: useInitialHorseId(horseId),
      title: '',
      firstAt,
      firstAtLocal: toLocalDateTime(firstAt),
    },
    onSaved: useCloseForm('Reminder saved'),
  });
  const { control } = form;
  const repeat = useWatch({ control, name: 'repeat' });

  return (
    <EntryFormScreen form={form} submission={submission}>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Worm count, hoof oil…"
        autoComplete="off"
      />
      <InstantField
        control={control}
        name="firstAt"
        label="First date and time"
        onChanged={(instant) => form.setValue('firstAtLocal', toLocalDateTime(instant))}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label="Repeat"
        choices={toChoices(REPEAT_LABELS)}
        onChanged={() => form.setValue('intervalWeeks', null)}
      />
      {repeat === 'everyNWeeks' && (
        <IntegerField control={control} name="intervalWeeks" label="Weeks between reminders" />
      )}
      <DateField isClearable control={control} name="endDate" label="End date" hint="Optional" />
      <SwitchField control={control} name="active" label="Active" />
      <NextOccurrenceNotice control={control} />
    </EntryFormScreen>
  );
}

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactElement {
  return (
    <EntryFormLoader collection={recurringReminderCollection} id={route.params?.id}>
      {(existing) => <ReminderForm existing={existing} horseId={route.params?.horseId} />}
    </EntryFormLoader>
  );
}
