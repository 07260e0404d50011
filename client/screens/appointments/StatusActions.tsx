import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { VStack } from '@/components/Stack';
import { useDialog } from '@/contexts/dialog';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRowWriter } from '@/hooks/useRowWriter';
import { appointmentCollection, type Appointment } from '@domain/appointment';

export function StatusActions({
  appointment: { id, type },
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  const showDialog = useDialog();
  const { updateRow } = useRowWriter(appointmentCollection);

  function offerEntry(): void {
    const isTraining = type === 'trainer';
    const formRoute = isTraining ? 'TrainingSessionForm' : 'HealthRecordForm';
    showDialog({
      title: 'Marked done',
      message: 'Would you like to note how it went?',
      actions: [
        {
          label: isTraining ? 'Log training session' : 'Log health record',
          variant: 'primary',
          onPress: () => navigation.push(formRoute, { appointmentId: id }),
        },
      ],
      cancelLabel: 'Not now',
    });
  }

  const completion = useAction('Not marked done', () =>
    updateRow(id, { status: 'done' }).then(offerEntry),
  );
  const cancellation = useAction('Not cancelled', () => updateRow(id, { status: 'cancelled' }));

  function confirmCancellation(): void {
    showDialog({
      title: 'Cancel this appointment?',
      message: 'It stays in your list as cancelled. Remember to tell the provider.',
      actions: [{ label: 'Cancel appointment', variant: 'danger', onPress: cancellation.run }],
      cancelLabel: 'Keep it',
    });
  }

  return (
    <VStack gap="sm">
      <Button
        label="Mark done"
        icon="check"
        isPending={completion.isPending}
        onPress={completion.run}
      />
      <Button
        label="Cancel appointment"
        icon="x"
        variant="secondary"
        isPending={cancellation.isPending}
        onPress={confirmCancellation}
      />
    </VStack>
  );
}
