import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '@/constants/theme';
import { useColors } from '@/contexts/theme';
import { formatTime, formatWithYear } from '@/lib/format/dates';
import { combineDayAndTime, MAX_DAY, MIN_DAY, parseDay, toClockTime, toDay } from '@domain/days';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../layout/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { DateTimeInputProps } from './dateTimeInputProps';

const MODES = {
  date: {
    icon: 'calendar',
    iosDisplay: 'inline',
    parse: parseDay,
    serialize: toDay,
    format: formatWithYear,
  },
  time: {
    icon: 'clock',
    iosDisplay: 'spinner',
    parse: parseClockTime,
    serialize: toClockTime,
    format: (clockTime: string): string => formatTime(parseClockTime(clockTime)),
  },
} as const;

// On a fixed day without a clock change, every time of day exists.
function parseClockTime(clockTime: string): Date {
  return combineDayAndTime('2020-01-15', clockTime);
}

export function DateTimeInput({
  label,
  mode = 'date',
  value,
  minDay = MIN_DAY,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactElement {
  const colors = useColors();
  // The selection in the open iOS sheet. Android's dialog holds its own.
  const [pendingDate, setPendingDate] = useState<Date>();
  const { icon, iosDisplay, parse, serialize, format } = MODES[mode];
  const limits = { minimumDate: parseDay(minDay), maximumDate: parseDay(MAX_DAY) };
  const displayText = value ? format(value) : `Pick a ${mode}`;
  const borderColor = isInvalid ? colors.danger : colors.surface;

  function confirmDate(date: Date): void {
    setPendingDate(undefined);
    onChange(serialize(date));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = clamp(value ? parse(value) : new Date(), {
      start: limits.minimumDate,
      end: limits.maximumDate,
    });
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...limits,
        mode,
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
        <Icon name={icon} color="muted" size={18} />
      </Touchable>
      {pendingDate && (
        <Sheet title={label} onClose={() => setPendingDate(undefined)}>
          <DateTimePicker
            {...limits}
            mode={mode}
            display={iosDisplay}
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
