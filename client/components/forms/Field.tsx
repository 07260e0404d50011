import {
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
} from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text } from '../Text';
import { ScrollToFieldContext } from './ScrollToFieldContext';

export interface ControlledFieldProps<Fields extends FieldValues> {
  control: Control<Fields>;
  name: Path<Fields>;
  label: string;
  /** Shown beside the label. */
  hint?: string;
}

interface FieldProps extends PropsWithChildren {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** For a control that takes no keyboard focus: `focus()` scrolls the field into view. */
  focusRef?: Ref<{ focus(): void }>;
}

export function Field({ label, hint, errorMessage, focusRef, children }: FieldProps): ReactElement {
  const scrollToField = use(ScrollToFieldContext);
  useAnnouncement(errorMessage);
  const viewRef = useRef<View>(null);
  const scrollIntoView = (): void => scrollToField?.(viewRef.current);
  useImperativeHandle(focusRef, () => ({ focus: scrollIntoView }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label">{label}</Text>
        {hint && (
          <Text variant="detail" color="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {errorMessage && (
        <Text role="alert" variant="detail" color="danger" onLayout={scrollIntoView}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
