import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { ToastContext, type ToastOptions } from '@/contexts/toast';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { DoubleTapGuard } from './DoubleTapGuard';

const SHORT_TIMEOUT_MS = 2500;
const LONG_TIMEOUT_MS = 10_000;
// Clears the tab bar and the floating button.
const BOTTOM_OFFSET = 144;

function Toast({
  message,
  details,
  action,
  onClose,
}: ToastOptions & { onClose(): void }): ReactElement {
  const backgroundColor = useColors().text;
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View style={[styles.container, { bottom }]}>
      <View
        role="status"
        style={[styles.toast, details ? styles.card : styles.pill, { backgroundColor }]}
      >
        <VStack gap="sm" style={styles.body}>
          <Text variant="label" color="background">
            {message}
          </Text>
          {details}
        </VStack>
        {action && <TextButton label={action.label} color="inversePrimary" onPress={runAction} />}
      </View>
    </View>
  );
}

/** Implements `useToast`. A toast closes after a timeout, or at the next touch elsewhere. */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions>();
  useAnnouncement(toast?.message);
  const closeToast = (): void => setToast(undefined);

  useEffect(() => {
    if (!toast) return;
    const timeoutMs = toast.action || toast.details ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS;
    const timeoutId = setTimeout(() => setToast(undefined), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function observeTouch(): boolean {
    closeToast();
    return false;
  }

  return (
    <ToastContext value={setToast}>
      <VStack fill onStartShouldSetResponderCapture={observeTouch}>
        {children}
      </VStack>
      {toast && <Toast {...toast} onClose={closeToast} />}
      {toast && <DoubleTapGuard trigger={toast} />}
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
  toast: { maxWidth: '100%', paddingHorizontal: spacing.lg, borderRadius: radii.card },
  pill: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, pointerEvents: 'box-none' },
  card: { width: 420, alignItems: 'flex-start', paddingTop: spacing.xs },
  body: { flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.md, pointerEvents: 'none' },
});
