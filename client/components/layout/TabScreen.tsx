import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { Icon } from '../Icon';
import { HStack, VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Toolbar } from './Toolbar';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  overline?: string;
  headerActions?: ReactNode;
  toolbar?: ReactNode;
  addAction?: { label: string; onPress(): void };
}

export function TabScreen({
  title,
  overline,
  headerActions,
  toolbar,
  addAction,
  children,
}: TabScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.md }]}>
      <Toolbar>
        <HStack gap="sm" style={styles.titleRow}>
          <VStack fill>
            {overline && <Text color="muted">{overline}</Text>}
            <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </VStack>
          {headerActions}
        </HStack>
        {toolbar}
      </Toolbar>
      {addAction && (
        <Touchable
          aria-label={addAction.label}
          onPress={addAction.onPress}
          style={[styles.addButton, { backgroundColor: colors.primary }]}
        >
          <Icon name="plus" color="onPrimary" size={26} />
        </Touchable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { ...contentColumn, flex: 1 },
  titleRow: { minHeight: sizes.touchTarget, marginBottom: spacing.xs },
  // It precedes the list in focus order, because an endless list has no end to tab past.
  addButton: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.lg,
    bottom: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
});
