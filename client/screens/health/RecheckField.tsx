import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { useToday } from '@/contexts/clock';
import { useOpenFollowUps } from '@/hooks/useFollowUps';
import { describeDueDate } from '@/lib/followUps/status';
import { joinDetails } from '@/lib/format/text';
import { HEALTH_TYPE_BY_PROVIDER, PROVIDER_BY_HEALTH_TYPE } from '@/lib/visitTypes';
import type { HealthRecordFields, HealthType } from '@domain/healthRecord';

/** A vet's visit can also deal with the follow-up of an injury, illness or rehabilitation. */
function canRecheck(type: HealthType | undefined, followUpType: HealthType): boolean {
  return (
    type === followUpType || type === HEALTH_TYPE_BY_PROVIDER[PROVIDER_BY_HEALTH_TYPE[followUpType]]
  );
}

/** Lets the user say which open follow-up a new record deals with. Nothing is preselected. */
export function RecheckField({
  control,
}: {
  control: Control<HealthRecordFields>;
}): ReactElement | null {
  const today = useToday();
  const [horseId, type, recheckOfId] = useWatch({
    control,
    name: ['horseId', 'type', 'recheckOfId'],
  });
  const choices = useOpenFollowUps()
    .filter((followUp) => followUp.horseId === horseId)
    .filter((followUp) => canRecheck(type, followUp.type) || followUp.id === recheckOfId)
    .map(({ id, title, followUpDate }) => ({
      value: id,
      label: joinDetails(title, describeDueDate(followUpDate, today)),
    }));
  if (choices.length === 0 && !recheckOfId) return null;

  return (
    <ChoiceField
      control={control}
      name="recheckOfId"
      label="Does this deal with a follow-up?"
      choices={[{ value: null, label: 'No' }, ...choices]}
    />
  );
}
