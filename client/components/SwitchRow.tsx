import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '@/constants/theme';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { Toggle, type ToggleProps } from './Toggle';

export function SwitchRow({
  description,
  ...props
}: ToggleProps & { description?: string }): ReactElement {
  return (
    <HStack gap="md" style={styles.row}>
      <VStack fill>
        <Text variant="strong">{props.label}</Text>
        {description && (
          <Text variant="detail" color="muted">
            {description}
          </Text>
        )}
      </VStack>
      <Toggle {...props} />
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
