import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Day } from '@domain/days';
import { ChoiceChips, type Choice } from '../ChoiceChips';
import { IconButton } from '../IconButton';
import { HStack } from '../Stack';
import { DateTimeInput } from './DateTimeInput';
import { Field, type ControlledFieldProps } from './Field';

interface DateFieldProps<Fields extends FieldValues> extends ControlledFieldProps<Fields> {
  presets?: Choice<Day>[];
  minDay?: Day;
  isClearable?: boolean;
}

export function DateField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  presets,
  minDay,
  isClearable,
}: DateFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message} focusRef={ref}>
      <HStack wrap gap="sm">
        {presets && (
          <ChoiceChips<Day>
            label={`${label} presets`}
            choices={presets}
            value={value}
            onChange={onChange}
          />
        )}
        <View style={styles.input}>
          <DateTimeInput
            label={label}
            value={value}
            minDay={minDay}
            isInvalid={error !== undefined}
            onChange={onChange}
          />
        </View>
        {isClearable && value !== null && (
          <IconButton
            isFilled
            icon="x"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        )}
      </HStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 158 },
});
