import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { ListRow } from './ListRow';
import { HStack, VStack } from './Stack';

type SplitRowProps = Omit<ComponentProps<typeof ListRow>, 'trailing'> & { control: ReactNode };

/** A pressable row with a separate `control` beside it, since controls must not be nested. */
export function SplitRow({ control, ...rowProps }: SplitRowProps): ReactElement {
  return (
    <HStack style={styles.row}>
      <VStack fill style={styles.main}>
        <ListRow trailing={false} {...rowProps} />
      </VStack>
      {control}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.md },
  main: { marginRight: -spacing.sm },
});
