import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formColumn, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Banner } from '../feedback/Banner';
import { ScreenFooter } from '../layout/ScreenFooter';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ScrollToFieldContext } from './ScrollToFieldContext';

interface FormLayoutProps {
  errorMessage?: string;
  /** Locks the fields, because a change made now would not be part of the request. */
  isPending: boolean;
  footer: ReactNode;
  children: ReactNode;
}

const SCROLL_DELAY_MS = 50;

/** Scrolling fields, with the error banner and `footer` pinned above the keyboard. */
export function FormLayout({
  errorMessage,
  isPending,
  footer,
  children,
}: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const fieldOffsets = useRef<number[]>([]);
  const [footerHeight, setFooterHeight] = useState(0);
  useAnnouncement(errorMessage);

  // Several fields can fail at once. The topmost one is shown.
  function scrollToTopmostField(): void {
    const offsets = fieldOffsets.current.splice(0);
    if (offsets.length === 0) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(...offsets) - spacing.lg) });
  }

  function scrollToField(field: View | null): void {
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_x, y) => {
      fieldOffsets.current.push(y);
      setTimeout(scrollToTopmostField, SCROLL_DELAY_MS);
    });
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.fields, isPending && styles.locked]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {errorMessage && <Banner icon="alert-circle" color="danger" message={errorMessage} />}
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </ScrollToFieldContext>
  );
}

const styles = StyleSheet.create({
  locked: { opacity: 0.6, pointerEvents: 'box-only' },
  scrollContent: { flexGrow: 1 },
  fields: { ...formColumn, flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm },
});
