import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { formatWithYear } from '@/lib/format/dates';
import { MAX_DAY, MIN_DAY, parseDay, toDay } from '@domain/days';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({
  label,
  value,
  minDay = MIN_DAY,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = useColors();
  // The selection in the open iOS sheet. Android's dialog holds its own.
  const [pendingDate, setPendingDate] = useState<Date>();
  const limits = { minimumDate: parseDay(minDay), maximumDate: parseDay(MAX_DAY) };
  const displayText = value ? formatWithYear(value) : 'Pick a date';
  const borderColor = isInvalid ? colors.danger : colors.surface;

  function confirmDate(date: Date): void {
    setPendingDate(undefined);
    onChange(toDay(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = value && value >= minDay ? parseDay(value) : new Date();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        value: initialDate,
        onValueChange: (_event, date) => confirmDate(date),
      });
    } else {
      setPendingDate(initialDate);
    }
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        onPress={openPicker}
        style={[styles.input, { backgroundColor: colors.surface, borderColor }]}
      >
        <Text color={value ? 'text' : 'muted'}>{displayText}</Text>
        <Icon name="calendar" color="muted" size={18} />
      </Touchable>
      {pendingDate && (
        <Sheet title={label} onClose={() => setPendingDate(undefined)}>
          <DateTimePicker
            {...limits}
            display="inline"
            accentColor={colors.primary}
            value={pendingDate}
            onValueChange={(_event, date) => setPendingDate(date)}
            style={styles.picker}
          />
          <Button label="Done" onPress={() => confirmDate(pendingDate)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 2,
  },
  picker: { alignSelf: 'center' },
});
