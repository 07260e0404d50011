import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration, type IllustrationName } from '@/components/art/Illustration';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { formColumn, spacing } from '@/constants/theme';

interface CardContent {
  illustration: IllustrationName;
  title: string;
  message: string;
}

export const WALKTHROUGH_CARDS: CardContent[] = [
  {
    illustration: 'horses',
    title: 'Horses',
    message: 'Keep a profile for every horse you look after, with their whole story in one place.',
  },
  {
    illustration: 'training',
    title: 'Training',
    message: 'Log a session in three taps, and watch the good days add up.',
  },
  {
    illustration: 'health',
    title: 'Health',
    message: 'Record every visit, set a follow-up, and see a recovery at a glance.',
  },
  {
    illustration: 'calendar',
    title: 'Appointments',
    message: 'See the whole month, and get a reminder the day before the vet or farrier comes.',
  },
];

export interface CardPagerProps {
  initialIndex: number;
  onIndexChange(index: number): void;
}

export function WalkthroughCard({ illustration, title, message }: CardContent): ReactElement {
  return (
    <View style={styles.card}>
      <DetailHeader
        art={<Illustration name={illustration} maxWidth={272} />}
        title={title}
        subtitle={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...formColumn, flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
});
