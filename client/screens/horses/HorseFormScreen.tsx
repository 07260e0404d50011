import { useState, type ReactElement } from 'react';
import { toChoices } from '@/components/ChoiceChips';
import { ChoiceField } from '@/components/forms/ChoiceField';
import { RowLoader } from '@/components/forms/FormLoader';
import { FormScreen } from '@/components/forms/FormScreen';
import { NameField } from '@/components/forms/NameField';
import { focusOnReturn, submitOnReturn } from '@/components/forms/returnKey';
import { useHorseFilterState } from '@/contexts/horseFilter';
import { useCloseForm } from '@/hooks/forms/useCloseForm';
import { useRowForm } from '@/hooks/forms/useRowForm';
import { useSaveHorsePhoto } from '@/hooks/useHorsePhoto';
import type { ScreenProps } from '@/types/routes';
import { GENDER_LABELS, horseCollection, type Horse } from '@domain/horse';
import { BirthYearField } from './BirthYearField';
import { PhotoPicker, type PhotoChange } from './PhotoPicker';

function HorseForm({ existing }: { existing: Horse | undefined }): ReactElement {
  const [photoChange, setPhotoChange] = useState<PhotoChange>();
  const [, setFilteredHorseId] = useHorseFilterState();
  const savePhoto = useSaveHorsePhoto();
  const closeForm = useCloseForm(photoChange ? 'Horse saved. Uploading the photo…' : 'Horse saved');
  const { form, submission } = useRowForm({
    collection: horseCollection,
    existing,
    prefill: { name: '' },
    onSaved: (horse) => {
      if (photoChange !== undefined) savePhoto.run({ horse, uri: photoChange });
      // A filter on another horse would hide the new one.
      if (!existing) setFilteredHorseId(undefined);
      closeForm();
    },
  });
  const { control } = form;
  const hasUnsavedPhoto = photoChange !== undefined && !submission.hasSucceeded;

  return (
    <FormScreen
      submission={{
        ...submission,
        hasUnsavedChanges: submission.hasUnsavedChanges || hasUnsavedPhoto,
      }}
    >
      <PhotoPicker horse={existing} change={photoChange} onChange={setPhotoChange} />
      <NameField control={control} name="name" label="Name" />
      <ChoiceField
        control={control}
        name="gender"
        label="Gender"
        choices={toChoices(GENDER_LABELS)}
      />
      <BirthYearField control={control} />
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
