import { useMutation } from '@tanstack/react-query';
import { useDialog } from '@/contexts/dialog';
import { describeError } from '@/lib/apiError';

export interface Action<Input = void> {
  run(input: Input): void;
  isPending: boolean;
}

/** Runs an operation that has no form. A failure opens a dialog with Retry. */
export function useAction<Input = void>(
  failureTitle: string,
  operation: (input: Input) => Promise<unknown>,
): Action<Input> {
  const showDialog = useDialog();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => operation(input),
  });

  function run(input: Input): void {
    mutateAsync(input).catch((error: unknown) =>
      showDialog({
        title: failureTitle,
        message: describeError(error),
        actions: [{ label: 'Retry', variant: 'primary', onPress: () => run(input) }],
        cancelLabel: 'Not now',
      }),
    );
  }

  return { run, isPending };
}
