import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { ChoiceChips } from '@/components/ChoiceChips';
import { TextField } from '@/components/forms/TextField';
import type { HealthRecordFields, HealthType } from '@domain/healthRecord';

const SUGGESTED_TITLES: Record<HealthType, string[]> = {
  veterinary: ['Vaccination', 'Worming', 'Check-up'],
  farrier: ['Trim', 'New shoes', 'Lost shoe'],
  dentist: ['Dental check', 'Rasping'],
  saddleFit: ['Saddle check', 'Reflocking'],
  injury: ['Lameness', 'Cut', 'Swelling'],
  illness: ['Colic', 'Cough', 'Mud fever'],
  nutrition: ['Feed change', 'Weigh-in'],
  rehabilitation: ['Box rest', 'Walking in hand'],
  therapy: ['Physiotherapy', 'Massage'],
  other: ['Clipping', 'General check'],
};

/** Call after a change of type: a suggestion picked for the previous type no longer fits. */
export function clearSuggestedTitle(form: UseFormReturn<HealthRecordFields>): void {
  const isSuggestion = Object.values(SUGGESTED_TITLES).flat().includes(form.getValues('title'));
  if (isSuggestion && form.getFieldState('title').isDirty) form.resetField('title');
}

export function TitleField({ form }: { form: UseFormReturn<HealthRecordFields> }): ReactElement {
  const { control, setValue } = form;
  const [type, title] = useWatch({ control, name: ['type', 'title'] });

  return (
    <TextField
      control={control}
      name="title"
      label="Title"
      placeholder={type ? 'Or write your own' : 'What was it for?'}
      autoComplete="off"
    >
      {type && (
        <ChoiceChips
          label="Suggestions"
          choices={SUGGESTED_TITLES[type].map((value) => ({ value, label: value }))}
          value={title}
          onChange={(value) =>
            setValue('title', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </TextField>
  );
}
