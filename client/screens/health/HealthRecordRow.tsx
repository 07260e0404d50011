import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { HEALTH_TYPE_ICONS } from '@/components/entries/typeIcons';
import { FollowUpTag } from '@/components/followUps/FollowUpTag';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RatingBadge } from '@/components/RatingBadge';
import { useToday } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatRelativeDay } from '@/lib/format/dates';
import { joinDetails } from '@/lib/format/text';
import { HEALTH_TYPE_LABELS, type HealthRecord } from '@domain/healthRecord';

interface HealthRecordRowProps {
  record: HealthRecord;
  horseName: string | undefined;
}

export function HealthRecordRow({ record, horseName }: HealthRecordRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, type, title, date, rating } = record;

  return (
    <Card isFlush>
      <ListRow
        leading={<IconBadge icon={HEALTH_TYPE_ICONS[type]} color="health" />}
        title={title}
        subtitle={joinDetails(horseName, HEALTH_TYPE_LABELS[type], formatRelativeDay(date, today))}
        trailing={<RatingBadge rating={rating} />}
        onPress={() => navigation.navigate('HealthRecordDetail', { id })}
      >
        <FollowUpTag record={record} />
      </ListRow>
    </Card>
  );
}
