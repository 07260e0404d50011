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

/** A modal card: at the bottom on a phone, within reach of a thumb, and centered when wide. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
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
