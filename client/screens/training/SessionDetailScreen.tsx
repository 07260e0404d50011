import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { DetailActions } from '@/components/entries/DetailActions';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FactCard } from '@/components/entries/FactCard';
import { TRAINING_TYPE_ICONS } from '@/components/entries/typeIcons';
import { QueryView } from '@/components/feedback/QueryView';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useHorseLookup } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
import { formatLongDay } from '@/lib/format/dates';
import { formatMinutes } from '@/lib/format/text';
import type { ScreenProps } from '@/types/routes';
import { TRAINING_TYPE_LABELS, trainingSessionCollection } from '@domain/trainingSession';

export function SessionDetailScreen({
  navigation,
  route,
}: ScreenProps<'TrainingSessionDetail'>): ReactElement {
  const { id } = route.params;
  const findHorse = useHorseLookup();

  return (
    <QueryView query={useRow(trainingSessionCollection, id)}>
      {(session) => (
        <ScrollScreen>
          <DetailHeader
            art={<IconBadge icon={TRAINING_TYPE_ICONS[session.type]} color="training" size={72} />}
            title={TRAINING_TYPE_LABELS[session.type]}
            subtitle={formatLongDay(session.date)}
          />
          <FactCard
            facts={{
              Horse: findHorse(session.horseId)?.name,
              Duration: session.durationMin === null ? null : formatMinutes(session.durationMin),
              'Performance rating': `${session.rating} / 10`,
            }}
            notes={session.notes}
          />
          <DetailActions
            collection={trainingSessionCollection}
            id={id}
            deleteTitle="Delete this session?"
            onEdit={() => navigation.navigate('TrainingSessionForm', { id })}
          >
            <Button
              label="Log again"
              icon="repeat"
              variant="secondary"
              onPress={() => navigation.replace('TrainingSessionForm', { repeatOfId: id })}
            />
          </DetailActions>
        </ScrollScreen>
      )}
    </QueryView>
  );
}
