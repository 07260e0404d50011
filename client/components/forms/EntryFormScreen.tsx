import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import type { SubmitForm } from '@/hooks/forms/useSubmitForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHorses } from '@/hooks/useHorses';
import { Banner } from '../feedback/Banner';
import { ChoiceField } from './ChoiceField';
import { FormScreen } from './FormScreen';

interface EntryFormScreenProps<Fields extends { horseId: string }>
  extends SubmitForm<Fields>, PropsWithChildren {
  header?: ReactNode;
  onHorseChanged?(): void;
}

/** A form that starts with the horse, and disables Save until one is picked. */
export function EntryFormScreen<Fields extends { horseId: string }>({
  form: { control },
  submission,
  header,
  onHorseChanged,
  children,
}: EntryFormScreenProps<Fields>): ReactElement {
  const navigation = useAppNavigation();
  const horses = useHorses() ?? [];
  const name = 'horseId' as Path<Fields>;
  const horseId = useWatch({ control, name });
  const hasHorse = horses.some(({ id }) => id === horseId);

  return (
    <FormScreen submission={submission} isSaveDisabled={!hasHorse}>
      {header}
      {horses.length === 0 ? (
        <Banner
          icon="horse"
          message="Every entry belongs to a horse."
          action={{ label: 'Add a horse', onPress: () => navigation.navigate('HorseForm') }}
        />
      ) : (
        <ChoiceField
          control={control}
          name={name}
          label="Horse"
          hint={hasHorse ? undefined : 'Pick one to save'}
          choices={horses.map((horse) => ({ value: horse.id, label: horse.name }))}
          onChanged={onHorseChanged}
        />
      )}
      {children}
    </FormScreen>
  );
}
