import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { combineDayAndTime, toClockTime, toDay, type Instant } from '@domain/days';
import { isValidDay } from '@domain/fields';
import { HStack } from '../Stack';
import { DateTimeInput } from './DateTimeInput';
import { Field, type ControlledFieldProps } from './Field';

interface LocalParts {
  day: string | null;
  time: string | null;
}

/** Edits an instant, which must have an initial value, as a local date and time. */
export function InstantField<Fields extends FieldValues>({
  control,
  name,
  label,
  onChanged,
}: ControlledFieldProps<Fields> & { onChanged?(instant: Instant): void }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  // One part keeps its value while the other is incomplete.
  const [parts, setParts] = useState<LocalParts>(() => ({
    day: toDay(new Date(value)),
    time: toClockTime(new Date(value)),
  }));

  function updateParts({ day, time }: LocalParts): void {
    setParts({ day, time });
    const instant = isValidDay(day) && time ? combineDayAndTime(day, time).toISOString() : '';
    onChange(instant);
    if (instant) onChanged?.(instant);
  }

  return (
    <Field label={label} errorMessage={error?.message} focusRef={ref}>
      <HStack wrap gap="sm">
        <View style={styles.date}>
          <DateTimeInput
            label="Date"
            value={parts.day}
            isInvalid={error !== undefined}
            onChange={(day) => updateParts({ ...parts, day })}
          />
        </View>
        <View style={styles.time}>
          <DateTimeInput
            label="Time"
            mode="time"
            value={parts.time}
            isInvalid={error !== undefined}
            onChange={(time) => updateParts({ ...parts, time })}
          />
        </View>
      </HStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 165 },
  time: { flexGrow: 1, flexBasis: 140 },
});
