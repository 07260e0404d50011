import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';
import { DialogContext, type DialogOptions } from '@/contexts/dialog';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Button } from '../Button';
import { Sheet, SheetOverlay } from '../layout/Sheet';
import { VStack } from '../Stack';
import { Text } from '../Text';

// A failure can open a dialog at any time, and iOS cannot present a Modal over an open picker.
const DialogSheet = Platform.OS === 'ios' ? SheetOverlay : Sheet;

/** Implements `useDialog`. Alert.alert does nothing in a browser and has three buttons at most. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<DialogOptions>();
  useAnnouncement(dialog?.title);
  const closeDialog = (): void => setDialog(undefined);
  const showDialog = useCallback((options: DialogOptions) => {
    Keyboard.dismiss();
    setDialog(options);
  }, []);

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <DialogSheet title={dialog.title} onClose={closeDialog}>
          {dialog.message && <Text color="muted">{dialog.message}</Text>}
          <VStack gap="sm">
            {dialog.actions.map(({ onPress, ...action }, index) => (
              <Button
                key={index}
                variant="secondary"
                {...action}
                onPress={() => {
                  closeDialog();
                  onPress();
                }}
              />
            ))}
            <Button label={dialog.cancelLabel ?? 'Cancel'} variant="plain" onPress={closeDialog} />
          </VStack>
        </DialogSheet>
      )}
    </DialogContext>
  );
}
