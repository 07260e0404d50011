import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '@/constants/theme';

export function ScrollScreen(props: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
