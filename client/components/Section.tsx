import type { PropsWithChildren, ReactElement } from 'react';
import { VStack } from './Stack';
import { Text } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <VStack gap="sm">
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
    </VStack>
  );
}
