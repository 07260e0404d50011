import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, typography } from '@/constants/theme';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: TextButtonProps;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <VStack gap="sm">
      <HStack gap="sm">
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <TextButton {...action} style={styles.action} />}
      </HStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  // Keeps the full touch target without making the heading row taller.
  action: { marginVertical: (typography.heading.lineHeight - sizes.touchTarget) / 2 },
});
