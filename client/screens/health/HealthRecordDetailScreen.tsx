import type { ReactElement } from 'react';
import { DetailActions } from '@/components/entries/DetailActions';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FactCard } from '@/components/entries/FactCard';
import { HEALTH_TYPE_ICONS } from '@/components/entries/typeIcons';
import { QueryView } from '@/components/feedback/QueryView';
import { IconBadge } from '@/components/IconBadge';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useHorseLookup } from '@/hooks/useHorses';
import { useRow } from '@/hooks/useRows';
import { formatLongDay } from '@/lib/format/dates';
import type { ScreenProps } from '@/types/routes';
import { HEALTH_TYPE_LABELS, healthRecordCollection } from '@domain/healthRecord';
import { FollowUpSection } from './FollowUpSection';
import { RecheckTimeline } from './RecheckTimeline';

export function HealthRecordDetailScreen({
  navigation,
  route,
}: ScreenProps<'HealthRecordDetail'>): ReactElement {
  const { id } = route.params;
  const findHorse = useHorseLookup();

  return (
    <QueryView query={useRow(healthRecordCollection, id)}>
      {(record) => (
        <ScrollScreen>
          <DetailHeader
            art={<IconBadge icon={HEALTH_TYPE_ICONS[record.type]} color="health" size={72} />}
            title={record.title}
            subtitle={formatLongDay(record.date)}
          />
          <FactCard
            facts={{
              Horse: findHorse(record.horseId)?.name,
              Type: HEALTH_TYPE_LABELS[record.type],
              'Health rating': `${record.rating} / 10`,
            }}
            notes={record.notes}
          />
          <FollowUpSection record={record} />
          <RecheckTimeline recordId={id} />
          <DetailActions
            collection={healthRecordCollection}
            id={id}
            deleteTitle="Delete this health record?"
            onEdit={() => navigation.navigate('HealthRecordForm', { id })}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
