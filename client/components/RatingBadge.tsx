import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_RATING } from '@domain/fields';
import { Text } from './Text';

export function RatingBadge({ rating }: { rating: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={`Rated ${rating} out of ${MAX_RATING}`}>
      <Text variant="heading">
        {rating}
        <Text variant="caption" color="muted">
          /{MAX_RATING}
        </Text>
      </Text>
    </View>
  );
}
