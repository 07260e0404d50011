import { useState, type ReactElement } from 'react';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { FormScreen } from '@/components/forms/FormScreen';
import { NameField } from '@/components/forms/NameField';
import { PhoneField } from '@/components/forms/PhoneField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useReplaceContact } from '@/hooks/useContacts';
import { useProfile } from '@/hooks/useProfile';
import { deviceRegion } from '@/lib/deviceRegion';
import type { ScreenProps } from '@/types/routes';
import { formatPhone } from '@domain/phone';
import { buildContactSchema, CONTACT_ROLE_LABELS } from '@domain/profile';

const schema = buildContactSchema(deviceRegion);

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>): ReactElement {
  const index = route.params?.index;
  const { contacts } = useProfile();
  // A refetch can reorder the list, so the index is resolved once.
  const [existing] = useState(index === undefined ? undefined : contacts[index]);
  const replaceContact = useReplaceContact();
  const { form, submission } = useSubmitForm({
    schema,
    defaultValues: existing
      ? { ...existing, phone: formatPhone(existing.phone, deviceRegion) }
      : { name: '', phone: '' },
    send: (contact) => replaceContact(existing, contact),
    onSuccess: useCloseForm('Contact saved'),
  });
  const { control } = form;

  return (
    <FormScreen submission={submission}>
      <ChoiceField
        control={control}
        name="role"
        label="Who they are"
        choices={toChoices(CONTACT_ROLE_LABELS)}
      />
      <NameField control={control} name="name" label="Name" {...focusOnReturn(form, 'phone')} />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        autoComplete="off"
        {...submitOnReturn(submission)}
      />
    </FormScreen>
  );
}
