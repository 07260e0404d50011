import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { spacing, type ColorName } from '@/constants/theme';
import type { IconName } from '@/types/icons';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwipeAction {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress(): void;
}

interface SwipeActionsProps {
  /** The list reuses this component for other rows, and a change of `rowId` closes it. */
  rowId: string;
  actions: SwipeAction[];
  children(isOpen: boolean): ReactElement;
}

const ACTION_WIDTH = 72;

export function SwipeActions({ rowId, actions, children }: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRowId, setOpenRowId] = useState<string>();
  const isOpen = openRowId === rowId;

  useEffect(() => {
    if (openRowId && !isOpen) swipeableRef.current?.close();
  }, [isOpen, openRowId]);

  function renderAction({ label, icon, color = 'primary', onPress }: SwipeAction): ReactElement {
    function closeAndRun(): void {
      swipeableRef.current?.close();
      onPress();
    }

    return (
      <Touchable key={label} onPress={closeAndRun} style={styles.action}>
        <IconBadge icon={icon} color={color} />
        <Text variant="caption" color={color} align="center" maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setOpenRowId(rowId)}
      onSwipeableWillOpen={() => setOpenRowId(rowId)}
      onSwipeableClose={() => setOpenRowId(undefined)}
      // Closed rows render no buttons, which keeps them from screen readers and the focus order.
      renderRightActions={() => (
        <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
          {isOpen && actions.map(renderAction)}
        </View>
      )}
    >
      {children(isOpen)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
