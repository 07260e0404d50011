import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { Card } from '../Card';
import { HStack, VStack } from '../Stack';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const fill = { backgroundColor: useColors().border };
  return (
    <VStack gap="sm" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <HStack gap="md">
            <View style={[styles.circle, fill]} />
            <VStack fill gap="sm">
              <View style={[styles.line, fill, { width: '55%' }]} />
              <View style={[styles.line, fill, { width: '80%' }]} />
            </VStack>
          </HStack>
        </Card>
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  circle: { width: 40, height: 40, borderRadius: radii.pill },
  line: { height: 12, borderRadius: radii.pill },
});
