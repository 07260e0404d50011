import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { Button, type ButtonProps } from '../Button';
import { VStack } from '../Stack';
import { Text } from '../Text';

interface EmptyStateProps {
  art: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ art, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {art}
      <VStack gap="sm" style={styles.text}>
        <Text role="heading" aria-level={2} variant="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </VStack>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  text: { width: '100%', maxWidth: 320 },
});
