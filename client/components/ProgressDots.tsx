import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { HStack } from './Stack';

export function ProgressDots({ index, count }: { index: number; count: number }): ReactElement {
  const colors = useColors();
  return (
    <HStack
      gap="sm"
      accessible
      role="img"
      aria-label={`Step ${index + 1} of ${count}`}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View
          key={dotIndex}
          style={[
            styles.dot,
            dotIndex === index && styles.currentDot,
            { backgroundColor: dotIndex <= index ? colors.primary : colors.border },
          ]}
        />
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 24 },
});
