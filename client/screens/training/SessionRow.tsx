import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { TRAINING_TYPE_ICONS } from '@/components/entries/typeIcons';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RatingBadge } from '@/components/RatingBadge';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatRelativeDay } from '@/lib/format/dates';
import { formatMinutes, joinDetails } from '@/lib/format/text';
import { TRAINING_TYPE_LABELS, type TrainingSession } from '@domain/trainingSession';

export interface SessionRowProps {
  session: TrainingSession;
  horseName: string | undefined;
}

export function SessionRow({ session, horseName }: SessionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, type, date, durationMin, rating, notes } = session;
  const duration = durationMin !== null && formatMinutes(durationMin);

  return (
    <Card isFlush>
      <ListRow
        leading={<IconBadge icon={TRAINING_TYPE_ICONS[type]} color="training" />}
        title={TRAINING_TYPE_LABELS[type]}
        subtitle={joinDetails(horseName, formatRelativeDay(date, today), duration)}
        trailing={<RatingBadge rating={rating} />}
        onPress={() => navigation.navigate('TrainingSessionDetail', { id })}
      >
        {notes ? (
          <Text variant="detail" numberOfLines={1}>
            {notes}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}
