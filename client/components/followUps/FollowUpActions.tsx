import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFollowUpCompletion } from '@/hooks/useFollowUps';
import { PROVIDER_BY_HEALTH_TYPE } from '@/lib/visitTypes';
import type { FollowUp } from '@domain/healthRecord';
import { Chip, ChipRow } from '../Chip';
import { CallChip } from './CallChip';

export function FollowUpActions({ followUp }: { followUp: FollowUp }): ReactElement {
  const navigation = useAppNavigation();
  const { markDone } = useFollowUpCompletion();
  const { id, horseId, type } = followUp;

  return (
    <ChipRow>
      <Chip
        isStretched
        isSelected
        label="Log recheck"
        onPress={() => navigation.navigate('HealthRecordForm', { horseId, recheckOfId: id })}
      />
      <Chip
        isStretched
        label="Mark done"
        isPending={markDone.isPending}
        onPress={() => markDone.run(id)}
      />
      <Chip
        isStretched
        label="Move date"
        onPress={() => navigation.navigate('MoveFollowUp', { id })}
      />
      <CallChip contactRole={PROVIDER_BY_HEALTH_TYPE[type]} />
      <Chip
        isStretched
        label="Book appointment"
        onPress={() => navigation.navigate('AppointmentForm', { followUpId: id })}
      />
    </ChipRow>
  );
}
