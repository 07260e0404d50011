import type { ReactElement } from 'react';
import { DetailActions } from '@/components/entries/DetailActions';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { FactCard } from '@/components/entries/FactCard';
import { QuickActions } from '@/components/entries/QuickActions';
import { QueryView } from '@/components/feedback/QueryView';
import { NextFollowUp } from '@/components/followUps/NextFollowUp';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Section } from '@/components/Section';
import { useToday } from '@/contexts/clock';
import { useRow } from '@/hooks/useRows';
import { formatAge, joinDetails } from '@/lib/format/text';
import type { ScreenProps } from '@/types/routes';
import { GENDER_LABELS, horseCollection } from '@domain/horse';
import { HorseAvatar } from './HorseAvatar';
import { HorseStats } from './HorseStats';

export function HorseDetailScreen({ navigation, route }: ScreenProps<'HorseDetail'>): ReactElement {
  const { id } = route.params;
  const today = useToday();

  return (
    <QueryView query={useRow(horseCollection, id)}>
      {(horse) => (
        <ScrollScreen>
          <DetailHeader
            art={<HorseAvatar horse={horse} size={128} />}
            title={horse.name}
            subtitle={joinDetails(horse.breed, formatAge(horse.birthYear, today))}
          />
          <QuickActions horseId={id} />
          <NextFollowUp horseId={id} />
          <HorseStats horseId={id} />
          <Section title="Profile">
            <FactCard
              facts={{
                Gender: GENDER_LABELS[horse.gender],
                Born: horse.birthYear?.toString(),
                Trainer: horse.trainer,
              }}
            />
          </Section>
          <DetailActions
            collection={horseCollection}
            id={id}
            deleteTitle={`Delete ${horse.name}?`}
            deleteMessage="All of this horse’s entries will be deleted too. This can’t be undone."
            onEdit={() => navigation.navigate('HorseForm', { id })}
          />
        </ScrollScreen>
      )}
    </QueryView>
  );
}
