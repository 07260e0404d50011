import type { PropsWithChildren, ReactElement } from 'react';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import type { Submission } from '@/hooks/forms/useSubmitForm';
import { describeError, isTransientError } from '@/lib/apiError';
import { Button } from '../Button';
import { FormLayout } from './FormLayout';

interface FormScreenProps extends PropsWithChildren {
  submission: Submission;
  isSaveDisabled?: boolean;
}

/** A form with a Save button, which becomes Retry after a failure, and a guard against leaving. */
export function FormScreen({
  submission,
  isSaveDisabled,
  children,
}: FormScreenProps): ReactElement {
  const { submit, isPending, error } = submission;
  useLeaveGuard(submission);

  return (
    <FormLayout
      isPending={isPending}
      errorMessage={error ? `Not saved. ${describeError(error)}` : undefined}
      footer={
        <Button
          label={isTransientError(error) ? 'Retry' : 'Save'}
          isDisabled={isSaveDisabled}
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      {children}
    </FormLayout>
  );
}
