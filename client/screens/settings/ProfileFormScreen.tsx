import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { NameField } from '@/components/forms/NameField';
import { PhoneField } from '@/components/forms/PhoneField';
import { focusOnReturn } from '@/components/forms/returnKey';
import { TextField } from '@/components/forms/TextField';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useProfileForm } from '@/hooks/forms/useProfileForm';

export function ProfileFormScreen(): ReactElement {
  const { form, submission } = useProfileForm(useCloseForm('Details saved'));
  const { control } = form;

  return (
    <FormScreen submission={submission}>
      <NameField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        {...focusOnReturn(form, 'phone')}
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional"
        {...focusOnReturn(form, 'address')}
      />
      <TextField
        multiline
        control={control}
        name="address"
        label="Address"
        hint="Optional"
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <NameField
        control={control}
        name="yardName"
        label="Yard name"
        hint="Optional"
        {...focusOnReturn(form, 'yardAddress')}
      />
      <NameField
        multiline
        control={control}
        name="yardAddress"
        label="Yard address"
        hint="Optional"
      />
    </FormScreen>
  );
}
