import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { VStack } from '@/components/Stack';
import { WALKTHROUGH_CARDS, WalkthroughCard, type CardPagerProps } from './WalkthroughCard';

export function WalkthroughCarousel({ index, onIndexChange }: CardPagerProps): ReactElement {
  const carouselRef = useRef<CarouselRef>(null);
  const [initialIndex] = useState(index);

  useEffect(() => {
    if (carouselRef.current?.getCurrentIndex() !== index)
      carouselRef.current?.scrollTo({ index, animated: true });
  }, [index]);

  return (
    <GestureHandlerRootView>
      <Carousel
        ref={carouselRef}
        data={WALKTHROUGH_CARDS}
        defaultIndex={initialIndex}
        loop={false}
        onSnapToItem={onIndexChange}
        renderItem={({ item, index: cardIndex }) => (
          <VStack fill aria-hidden={cardIndex !== index}>
            <WalkthroughCard {...item} />
          </VStack>
        )}
        style={styles.carousel}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
});
