import { useDialog } from '@/contexts/dialog';
import type { Collection } from '@domain/collection';
import { useAction, type Action } from './useAction';
import { useRowWriter } from './useRowWriter';

interface DeleteOptions {
  title: string;
  message?: string;
  onDeleted?(): void;
}

/** Returns an action that asks for confirmation, then deletes the row with the given id. */
export function useConfirmedDelete(
  collection: Collection,
  { title, message = 'This can’t be undone.', onDeleted }: DeleteOptions,
): Action<string> {
  const showDialog = useDialog();
  const { deleteRow } = useRowWriter(collection);
  const deletion = useAction('Not deleted', async (id: string) => {
    await deleteRow(id);
    onDeleted?.();
  });

  return {
    isPending: deletion.isPending,
    run: (id) =>
      showDialog({
        title,
        message,
        actions: [{ label: 'Delete', variant: 'danger', onPress: () => deletion.run(id) }],
      }),
  };
}
