import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { HStack } from './Stack';
import { Text } from './Text';

export function ListHeading({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <HStack wrap style={styles.heading}>
      <Text role="heading" aria-level={2} variant="label">
        {title}
      </Text>
      <Text variant="detail" color="muted">
        {detail}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
