import { usePreventRemove } from '@react-navigation/native';
import { useDialog, type DialogOptions } from '@/contexts/dialog';
import { useAppNavigation } from '../useAppNavigation';
import type { Submission } from './useSubmitForm';

function buildDiscardDialog(leave: () => void): DialogOptions {
  return {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    actions: [{ label: 'Discard', variant: 'danger', onPress: leave }],
  };
}

function buildDraftDialog(leave: () => void, discardDraft: () => void): DialogOptions {
  function discardAndLeave(): void {
    discardDraft();
    leave();
  }

  return {
    title: 'Keep this as a draft?',
    message: 'A draft stays on this device until you save or discard it.',
    actions: [
      { label: 'Keep draft', variant: 'primary', onPress: leave },
      { label: 'Discard', variant: 'danger', onPress: discardAndLeave },
    ],
  };
}

/** Asks for confirmation before a screen with unsaved changes is closed. */
export function useLeaveGuard({ hasUnsavedChanges, discardDraft }: Submission): void {
  const navigation = useAppNavigation();
  const showDialog = useDialog();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    const dialog = discardDraft ? buildDraftDialog(leave, discardDraft) : buildDiscardDialog(leave);
    showDialog({ ...dialog, cancelLabel: 'Keep editing' });
  });
}
