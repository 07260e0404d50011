import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useToday } from '@/contexts/clock';
import { addToDay } from '@domain/days';
import { DateField } from './DateField';
import type { ControlledFieldProps } from './Field';

export function EntryDateField<Fields extends FieldValues>(
  props: ControlledFieldProps<Fields>,
): ReactElement {
  const today = useToday();
  const presets = [
    { value: today, label: 'Today' },
    { value: addToDay(today, { days: -1 }), label: 'Yesterday' },
  ];
  return <DateField presets={presets} {...props} />;
}
