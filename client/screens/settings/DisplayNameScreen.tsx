import type { ReactElement } from 'react';
import { FormScreen } from '@/components/forms/FormScreen';
import { submitOnReturn } from '@/components/forms/returnKey';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/hooks/forms/useSubmitForm';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import type { ScreenProps } from '@/types/routes';
import { profileSchema } from '@domain/account';

const schema = profileSchema.pick({ displayName: true });

export function DisplayNameScreen({ navigation }: ScreenProps<'DisplayName'>): ReactElement {
  const { displayName } = useProfile();
  const updateProfile = useUpdateProfile();
  const { form, submission } = useSubmitForm({
    schema,
    defaultValues: { displayName },
    send: updateProfile,
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen submission={submission}>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        {...submitOnReturn(submission)}
      />
    </FormScreen>
  );
}
