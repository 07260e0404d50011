import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Suspense, useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ProgressDots } from '@/components/ProgressDots';
import { VStack } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import { WALKTHROUGH_CARDS, WalkthroughCard, type CardPagerProps } from './WalkthroughCard';

interface WalkthroughScreenProps {
  /** May be lazy. Until it loads, the current card shows without swiping. */
  CardPager: ComponentType<CardPagerProps>;
  onFinish(): void;
}

export function WalkthroughScreen({ CardPager, onFinish }: WalkthroughScreenProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const [index, setIndex] = useState(0);
  const [initialIndex, setInitialIndex] = useState(0);
  const [pagerKey, setPagerKey] = useState(0);
  const card = WALKTHROUGH_CARDS[index];
  const isLastCard = index === WALKTHROUGH_CARDS.length - 1;
  useEffect(() => hideSplashScreen(), []);

  // Remounts the pager, because the carousel ignores scrollTo for a moment after it mounts.
  function showNextCard(): void {
    setIndex(index + 1);
    setInitialIndex(index + 1);
    setPagerKey(pagerKey + 1);
  }

  return (
    <VStack fill gap="lg" style={{ paddingTop }}>
      <TextButton label="Skip" onPress={onFinish} style={styles.skipButton} />
      <Suspense fallback={card && <WalkthroughCard {...card} />}>
        <CardPager key={pagerKey} initialIndex={initialIndex} onIndexChange={setIndex} />
      </Suspense>
      <ProgressDots index={index} count={WALKTHROUGH_CARDS.length} />
      <ScreenFooter>
        <Button
          label={isLastCard ? 'Get started' : 'Next'}
          onPress={isLastCard ? onFinish : showNextCard}
        />
      </ScreenFooter>
    </VStack>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end', marginRight: spacing.lg },
});
