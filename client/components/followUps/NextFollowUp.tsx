import type { PropsWithChildren, ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOpenFollowUps } from '@/hooks/useFollowUps';
import { Section } from '../Section';
import { FollowUpCard } from './FollowUpCard';

/** The most urgent follow-up of one horse or of all. Renders nothing if none is open. */
export function NextFollowUp({
  horseId,
  children,
}: PropsWithChildren<{ horseId?: string }>): ReactElement | null {
  const navigation = useAppNavigation();
  const followUps = useOpenFollowUps(horseId);
  const [mostUrgent] = followUps;
  if (!mostUrgent) return null;

  function openFollowUps(): void {
    navigation.navigate('FollowUps', { horseId });
  }

  return (
    <Section
      title="Next follow-up"
      action={{ label: `See all (${followUps.length})`, onPress: openFollowUps }}
    >
      <FollowUpCard followUp={mostUrgent} />
      {children}
    </Section>
  );
}
