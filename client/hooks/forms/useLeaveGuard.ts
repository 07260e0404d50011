import { usePreventRemove } from '@react-navigation/native';
import { useDialog, type DialogOptions } from '@/contexts/dialog';
import { useToast } from '@/contexts/toast';
import { useAppNavigation } from '../useAppNavigation';
import type { Submission } from './useSubmitForm';

function buildDiscardDialog(leaveScreen: () => void): DialogOptions {
  return {
    title: 'Discard your changes?',
    message: 'What you entered hasn’t been saved.',
    actions: [{ label: 'Discard', variant: 'danger', onPress: leaveScreen }],
  };
}

function buildDraftDialog(leaveScreen: () => void, discardDraft: () => void): DialogOptions {
  function discardAndLeave(): void {
    discardDraft();
    leaveScreen();
  }

  return {
    title: 'Keep this as a draft?',
    message: 'A draft stays on this device until you save or discard it.',
    actions: [
      { label: 'Keep draft', variant: 'primary', onPress: leaveScreen },
      { label: 'Discard', variant: 'danger', onPress: discardAndLeave },
    ],
  };
}

/** Asks for confirmation before a screen with unsaved changes is closed. */
export function useLeaveGuard({ hasUnsavedChanges, isPending, discardDraft }: Submission): void {
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const showToast = useToast();

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // A request in flight cannot be withdrawn, so Discard would be untrue.
    if (isPending) return showToast({ message: 'Still saving…' });
    const leaveScreen = (): void => navigation.dispatch(data.action);
    const dialog = discardDraft
      ? buildDraftDialog(leaveScreen, discardDraft)
      : buildDiscardDialog(leaveScreen);
    showDialog({ ...dialog, cancelLabel: 'Keep editing' });
  });
}
