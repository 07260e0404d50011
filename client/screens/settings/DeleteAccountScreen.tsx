import type { ReactElement } from 'react';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { DetailHeader } from '@/components/entries/DetailHeader';
import { EmailField } from '@/components/forms/EmailField';
import { FormLayout } from '@/components/forms/FormLayout';
import { IconBadge } from '@/components/IconBadge';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAccount } from '@/hooks/useAccount';
import { useAccountExport } from '@/hooks/useExport';
import { useProfile } from '@/hooks/useProfile';
import { describeError } from '@/lib/apiError';
import { emailSchema } from '@domain/credentials';

export function DeleteAccountScreen(): ReactElement {
  const { email } = useProfile();
  const { deleteAccount } = useAccount();
  const accountExport = useAccountExport();
  const { form, submission } = useSubmitForm({
    schema: z.object({
      email: emailSchema.refine((typed) => typed === email, `Type ${email} to confirm.`),
    }),
    defaultValues: { email: '' },
    send: deleteAccount,
  });
  const { submit, isPending, error } = submission;

  return (
    <FormLayout
      isPending={isPending}
      errorMessage={error ? `Not deleted. ${describeError(error)}` : undefined}
      footer={
        <Button
          label="Delete my account"
          icon="trash-2"
          variant="danger"
          isPending={isPending}
          onPress={submit}
        />
      }
    >
      <DetailHeader
        art={<IconBadge icon="alert-triangle" color="danger" size={72} />}
        title="This can’t be undone"
        subtitle="Your profile, contact details, horses and photos will be deleted, with every health record, training session, appointment and reminder. An export keeps all but the photos."
      />
      <Button
        label="Export my data first"
        icon="download"
        variant="secondary"
        isPending={accountExport.isPending}
        onPress={accountExport.run}
      />
      <EmailField
        control={form.control}
        name="email"
        label="Type your e-mail to confirm"
        autoComplete="off"
      />
    </FormLayout>
  );
}
