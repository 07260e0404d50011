import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentColumn, spacing } from '@/constants/theme';

/** Controls that stay above a screen's scrolling content. */
export function Toolbar({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
