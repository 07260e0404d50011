import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { VStack } from '../Stack';
import { Text } from '../Text';

interface DetailHeaderProps {
  art: ReactNode;
  title: string;
  subtitle: string;
  tag?: ReactNode;
}

export function DetailHeader({ art, title, subtitle, tag }: DetailHeaderProps): ReactElement {
  return (
    <VStack gap="md">
      <View style={styles.art}>{art}</View>
      <VStack gap="xs">
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {subtitle}
        </Text>
        {tag && <View style={styles.tag}>{tag}</View>}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center' },
  tag: { alignSelf: 'center' },
});
