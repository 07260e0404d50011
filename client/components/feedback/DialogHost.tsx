import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DialogContext, type DialogOptions } from '@/contexts/dialog';
import { Button } from '../Button';
import { Sheet } from '../layout/Sheet';
import { VStack } from '../Stack';
import { Text } from '../Text';

/** Implements `useDialog`. Alert.alert does nothing in a browser and has three buttons at most. */
export function DialogHost({ children }: PropsWithChildren): ReactElement {
  const [dialog, setDialog] = useState<DialogOptions>();
  const closeDialog = (): void => setDialog(undefined);
  const showDialog = useCallback((options: DialogOptions) => {
    Keyboard.dismiss();
    setDialog(options);
  }, []);

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog && (
        <Sheet title={dialog.title} onClose={closeDialog}>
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
        </Sheet>
      )}
    </DialogContext>
  );
}
