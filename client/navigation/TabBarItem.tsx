import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, sizes, spacing, toTint } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import type { IconName } from '@/types/icons';

interface TabBarItemProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  isSidebar: boolean;
  dueCount: number;
  onPress(): void;
}

export function TabBarItem({
  icon,
  label,
  isSelected,
  isSidebar,
  dueCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'primary' : 'muted';
  const highlight = isSelected && { backgroundColor: toTint(colors.primary) };

  return (
    <Touchable
      // iOS gives role="tab" no trait.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={dueCount > 0 ? `${label}, ${dueCount} due` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={isSidebar ? [styles.sidebarItem, highlight] : styles.bottomItem}
    >
      <View style={[styles.icon, !isSidebar && highlight]}>
        <Icon name={icon} color={color} size={22} />
        {dueCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.danger }]}>
            <Text variant="caption" color="background" allowFontScaling={false}>
              {dueCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={color}
        allowFontScaling={isSidebar}
        style={!isSidebar && styles.bottomLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bottomItem: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  bottomLabel: { fontSize: 10, lineHeight: 14 },
  sidebarItem: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
  icon: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
