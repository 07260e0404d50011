import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formColumn, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

/** Holds a screen's main button, clear of the home indicator. */
export function ScreenFooter(props: ViewProps): ReactElement {
  const backgroundColor = useColors().background;
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return <View style={[styles.footer, { backgroundColor, paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { ...formColumn, gap: spacing.sm, paddingTop: spacing.sm },
});
