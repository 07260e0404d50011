import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { useOpenEntryForm } from '@/hooks/useOpenEntryForm';
import { IconBadge } from '../IconBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ENTRY_KINDS } from './entryKinds';

/** One tile for each kind of entry. `horseId` preselects the horse in the form. */
export function QuickActions({ horseId }: { horseId?: string }): ReactElement {
  const backgroundColor = useColors().surface;
  const openEntryForm = useOpenEntryForm();

  return (
    <View style={styles.grid}>
      {Object.values(ENTRY_KINDS).map(({ icon, color, addLabel, formRoute }) => (
        <Touchable
          key={formRoute}
          onPress={() => openEntryForm(formRoute, horseId)}
          style={[styles.tile, { backgroundColor }]}
        >
          <IconBadge icon={icon} color={color} />
          <Text variant="label" align="center">
            {addLabel}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
