import type { PropsWithChildren, ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmedDelete } from '@/hooks/useConfirmedDelete';
import type { Collection } from '@domain/collection';
import { Button } from '../Button';
import { VStack } from '../Stack';

interface DetailActionsProps extends PropsWithChildren {
  collection: Collection;
  id: string;
  deleteTitle: string;
  deleteMessage?: string;
  onEdit(): void;
}

/** Edit and Delete, with `children` between them. */
export function DetailActions({
  collection,
  id,
  deleteTitle,
  deleteMessage,
  onEdit,
  children,
}: DetailActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const deletion = useConfirmedDelete(collection, {
    title: deleteTitle,
    message: deleteMessage,
    // The user may have left the screen while the request was in flight.
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <VStack gap="sm">
      <Button label="Edit" icon="edit-2" variant="secondary" onPress={onEdit} />
      {children}
      <Button
        label="Delete"
        icon="trash-2"
        variant="danger"
        isPending={deletion.isPending}
        onPress={() => deletion.run(id)}
      />
    </VStack>
  );
}
