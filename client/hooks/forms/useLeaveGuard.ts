import { usePreventRemove } from '@react-navigation/native';
import { useDialog } from '@/contexts/dialog';
import { useAppNavigation } from '../useAppNavigation';

/** Asks for confirmation before a screen with unsaved changes is closed. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useAppNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    showDialog({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      actions: [{ label: 'Discard', variant: 'danger', onPress: leave }],
      cancelLabel: 'Keep editing',
    });
  });
}
