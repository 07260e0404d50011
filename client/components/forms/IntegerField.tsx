import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseIntegerInput } from '@/lib/parseInteger';
import { ChoiceChips, type Choice } from '../ChoiceChips';
import { HStack } from '../Stack';
import { Field } from './Field';
import { Input } from './Input';
import type { TextFieldProps } from './TextField';

type IntegerFieldProps<Fields extends FieldValues> = TextFieldProps<Fields> & {
  presets?: Choice<number>[];
};

export function IntegerField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
  presets,
  ...inputProps
}: IntegerFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <HStack wrap gap="sm">
        {presets && (
          <ChoiceChips<number>
            label={`${label} presets`}
            choices={presets}
            value={value}
            onChange={onChange}
          />
        )}
        <View style={styles.input}>
          <Input
            ref={ref}
            aria-label={label}
            inputMode="numeric"
            value={String(value ?? '')}
            isInvalid={error !== undefined}
            onChangeText={(text) => onChange(parseIntegerInput(text))}
            {...inputProps}
          />
        </View>
      </HStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, flexBasis: 80 },
});
