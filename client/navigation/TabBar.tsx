import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/art/Logo';
import { HStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useDueFollowUpCount } from '@/hooks/useFollowUps';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import type { IconName } from '@/types/icons';
import type { TabRoutes } from '@/types/routes';
import { TabBarItem } from './TabBarItem';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'home',
  Horses: 'horse',
  Health: 'heart',
  Appointments: 'calendar',
  Training: 'activity',
};

/** Sizes each tab by its label. Equal widths would truncate the longest on a 320 px screen. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const borderColor = useColors().border;
  const isSidebar = useIsWideLayout();
  const dueFollowUpCount = useDueFollowUpCount();

  const items = state.routes.map(({ key, name }, index) => (
    <TabBarItem
      key={key}
      icon={TAB_ICONS[name as keyof TabRoutes]}
      label={descriptors[key]?.options.title ?? name}
      isSelected={index === state.index}
      isSidebar={isSidebar}
      dueCount={name === 'Health' ? dueFollowUpCount : 0}
      onPress={() => {
        navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
        navigation.navigate(name);
      }}
    />
  ));

  if (!isSidebar) {
    return (
      <View
        role="tablist"
        style={[styles.bottomBar, { borderColor, paddingBottom: insets.bottom }]}
      >
        {items}
      </View>
    );
  }

  return (
    <View style={[styles.sidebar, { borderColor, paddingTop: insets.top + spacing.lg }]}>
      <HStack gap="md">
        <Logo size={40} />
        <Text variant="heading">Trotwell</Text>
      </HStack>
      <View role="tablist">{items}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bottomBar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  sidebar: {
    width: 248,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRightWidth: StyleSheet.hairlineWidth,
  },
});
