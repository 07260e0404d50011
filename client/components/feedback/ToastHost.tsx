import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { ToastContext, type ToastOptions } from '@/contexts/toast';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const TIMEOUT_MS = 2500;
const TIMEOUT_WITH_ACTION_MS = 8000;
// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 144;

/** Implements `useToast`. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastOptions>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutMs = toast.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timeoutId = setTimeout(() => setToast(undefined), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <View
            role="status"
            style={[styles.toast, { backgroundColor: colors.text }, !toast.action && styles.inert]}
          >
            <Text variant="label" color="background" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <TextButton label={toast.action.label} color="inversePrimary" onPress={runAction} />
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  inert: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});
