import type { ReactElement } from 'react';
import { FollowUpReminderNotice } from '@/components/followUps/FollowUpReminderNotice';
import { DateField } from '@/components/forms/DateField';
import { RowLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useHorseLookup } from '@/hooks/useHorses';
import { joinDetails } from '@/lib/format/text';
import type { ScreenProps } from '@/types/routes';
import { addToDay } from '@domain/days';
import { healthRecordCollection, type HealthRecord } from '@domain/healthRecord';

const DAYS_BY_LABEL = {
  Tomorrow: 1,
  'In 3 days': 3,
  'In 1 week': 7,
  'In 2 weeks': 14,
  'In 4 weeks': 28,
};

function MoveFollowUpForm({ existing }: { existing: HealthRecord | undefined }): ReactElement {
  const today = useToday();
  const findHorse = useHorseLookup();
  const { form, submission } = useRowForm({
    collection: healthRecordCollection,
    existing,
    prefill: {},
    onSaved: useCloseForm('Follow-up moved'),
  });
  const presets = Object.entries(DAYS_BY_LABEL).map(([label, days]) => ({
    label,
    value: addToDay(today, { days }),
  }));

  return (
    <FormScreen submission={submission}>
      <Text variant="heading">
        {joinDetails(findHorse(existing?.horseId)?.name, existing?.title)}
      </Text>
      <DateField
        control={form.control}
        name="followUpDate"
        label="Follow-up date"
        presets={presets}
        minDay={today}
      />
      <FollowUpReminderNotice control={form.control} existing={existing} />
    </FormScreen>
  );
}

export function MoveFollowUpScreen({ route }: ScreenProps<'MoveFollowUp'>): ReactElement {
  return (
    <RowLoader collection={healthRecordCollection} id={route.params.id}>
      {(existing) => <MoveFollowUpForm existing={existing} />}
    </RowLoader>
  );
}
