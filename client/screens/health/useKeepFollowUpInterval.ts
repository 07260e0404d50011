import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { findInterval } from '@/lib/followUps/intervals';
import { addToDay } from '@domain/days';
import { isValidDay } from '@domain/fields';
import type { HealthRecordFields } from '@domain/healthRecord';

/** An interval counts from the record's date, so one chosen in this form moves with that date. */
export function useKeepFollowUpInterval(form: UseFormReturn<HealthRecordFields>): void {
  const { control, getFieldState, getValues, setValue } = form;
  const date = useWatch({ control, name: 'date' });
  const previousDate = useRef<string>(undefined);

  useEffect(() => {
    if (!isValidDay(date)) return;
    const interval =
      previousDate.current && findInterval(previousDate.current, getValues('followUpDate'));
    previousDate.current = date;
    if (interval && getFieldState('followUpDate').isDirty) {
      setValue('followUpDate', addToDay(date, interval.duration));
    }
  }, [date, getFieldState, getValues, setValue]);
}
