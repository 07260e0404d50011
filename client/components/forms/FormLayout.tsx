import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formColumn, spacing } from '@/constants/theme';
import { Banner } from '../feedback/Banner';
import { ScreenFooter } from '../layout/ScreenFooter';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ScrollToFieldContext } from './ScrollToFieldContext';

interface FormLayoutProps {
  errorMessage?: string;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolling fields, with the error banner and `footer` pinned above the keyboard. */
export function FormLayout({ errorMessage, footer, children }: FormLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  function scrollToField(field: View | null): void {
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg) }),
    );
  }

  return (
    <ScrollToFieldContext value={scrollToField}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - insets.bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View ref={contentRef} collapsable={false} style={styles.fields}>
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
  scrollContent: { flexGrow: 1 },
  fields: { ...formColumn, flexGrow: 1, gap: spacing.lg, paddingVertical: spacing.sm },
});
