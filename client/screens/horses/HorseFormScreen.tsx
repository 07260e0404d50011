import type { ReactElement } from 'react';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { RowLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { IntegerField } from '@/components/forms/IntegerField';
import { NameField } from '@/components/forms/NameField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import type { ScreenProps } from '@/types/routes';
import { GENDER_LABELS, horseCollection, type Horse } from '@domain/horse';

function HorseForm({ existing }: { existing: Horse | undefined }): ReactElement {
  const { form, submission } = useRowForm({
    collection: horseCollection,
    existing,
    prefill: { name: '' },
    onSaved: useCloseForm('Horse saved'),
  });
  const { control } = form;

  return (
    <FormScreen submission={submission}>
      <NameField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="gender"
        label="Gender"
        choices={toChoices(GENDER_LABELS)}
      />
      <IntegerField
        control={control}
        name="birthYear"
        label="Birth year"
        hint="Optional"
        {...focusOnReturn(form, 'breed')}
      />
      <NameField
        control={control}
        name="breed"
        label="Breed"
        hint="Optional"
        {...focusOnReturn(form, 'trainer')}
      />
      <NameField
        control={control}
        name="trainer"
        label="Trainer"
        hint="Optional"
        {...submitOnReturn(submission)}
      />
    </FormScreen>
  );
}

export function HorseFormScreen({ route }: ScreenProps<'HorseForm'>): ReactElement {
  return (
    <RowLoader collection={horseCollection} id={route.params?.id}>
      {(existing) => <HorseForm existing={existing} />}
    </RowLoader>
  );
}
