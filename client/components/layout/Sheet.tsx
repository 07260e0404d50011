import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { Text } from '../Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

/** A card over a scrim: at the bottom on a phone, and centered in a wide window. */
export function SheetOverlay({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        styles.overlay,
        {
          backgroundColor: colors.scrim,
          justifyContent: isWide ? 'center' : 'flex-end',
          paddingTop: insets.top + spacing.xxl,
          paddingBottom: insets.bottom + spacing.sm,
        },
      ]}
    >
      <Pressable role="button" aria-label="Close" onPress={onClose} style={styles.backdrop} />
      <View
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetOverlay {...props} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', paddingHorizontal: spacing.sm },
  backdrop: { position: 'absolute', inset: 0, outlineWidth: 0, outlineStyle: 'solid' },
  sheet: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
});
