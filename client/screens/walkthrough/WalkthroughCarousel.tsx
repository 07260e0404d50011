import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel } from 'react-native-reanimated-carousel';
import { WALKTHROUGH_CARDS, WalkthroughCard, type CardPagerProps } from './WalkthroughCard';

export function WalkthroughCarousel({ initialIndex, onIndexChange }: CardPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <GestureHandlerRootView>
      <Carousel
        data={WALKTHROUGH_CARDS}
        defaultIndex={initialIndex}
        itemSize={width}
        loop={false}
        // The default mode springs back from a drag that ends at rest, however far it went.
        snapMode="nearest"
        snapMomentum={0.2}
        onSnapToItem={onIndexChange}
        renderItem={({ item }) => <WalkthroughCard {...item} />}
        style={styles.carousel}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
});
