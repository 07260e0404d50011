import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { TRAINING_TYPE_ICONS } from '@/components/entries/typeIcons';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { RatingBadge } from '@/components/RatingBadge';
import { SwipeActions } from '@/components/SwipeActions';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatRelativeDay } from '@/lib/format/dates';
import { formatMinutes, joinDetails } from '@/lib/format/text';
import { TRAINING_TYPE_LABELS, type TrainingSession } from '@domain/trainingSession';

interface SessionRowProps {
  session: TrainingSession;
  horseName: string | undefined;
  onDelete(): void;
}

export function SessionRow({ session, horseName, onDelete }: SessionRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, type, date, durationMin, rating, notes } = session;
  const duration = durationMin !== null && formatMinutes(durationMin);

  return (
    <SwipeActions
      rowId={id}
      actions={[
        {
          label: 'Edit',
          icon: 'edit-2',
          onPress: () => navigation.navigate('TrainingSessionForm', { id }),
        },
        {
          label: 'Log again',
          icon: 'repeat',
          onPress: () => navigation.navigate('TrainingSessionForm', { repeatOfId: id }),
        },
        { label: 'Delete', icon: 'trash-2', color: 'danger', onPress: onDelete },
      ]}
    >
      {(isOpen) => (
        <Card isFlush>
          <ListRow
            leading={<IconBadge icon={TRAINING_TYPE_ICONS[type]} color="training" />}
            title={TRAINING_TYPE_LABELS[type]}
            subtitle={joinDetails(horseName, formatRelativeDay(date, today), duration)}
            trailing={<RatingBadge rating={rating} />}
            onPress={() => !isOpen && navigation.navigate('TrainingSessionDetail', { id })}
          >
            {notes ? (
              <Text variant="detail" numberOfLines={1}>
                {notes}
              </Text>
            ) : null}
          </ListRow>
        </Card>
      )}
    </SwipeActions>
  );
}
