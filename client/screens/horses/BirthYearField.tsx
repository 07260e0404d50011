import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useToday } from '@/contexts/clock';
import { parseIntegerInput } from '@/lib/parseInteger';
import { getYear } from '@domain/days';
import type { HorseFields } from '@domain/horse';

const MAX_SHOWN_AGE = 99;

/** Two inputs for one value: typing in either fills in the other. */
export function BirthYearField({ control }: { control: Control<HorseFields> }): ReactElement {
  const currentYear = getYear(useToday());
  const {
    field: { ref, value: birthYear, onChange },
    fieldState: { error },
  } = useController({ control, name: 'birthYear' });
  const age = currentYear - Number(birthYear);
  const [invalidAgeText, setInvalidAgeText] = useState('');

  function changeAge(text: string): void {
    const typedAge = parseIntegerInput(text);
    setInvalidAgeText(typeof typedAge === 'string' ? text : '');
    onChange(typeof typedAge === 'number' ? currentYear - typedAge : typedAge);
  }

  function changeBirthYear(text: string): void {
    setInvalidAgeText('');
    onChange(parseIntegerInput(text));
  }

  return (
    <Field label="Birth year or age" hint="Optional" errorMessage={error?.message}>
      <HStack gap="md">
        <VStack fill>
          <Input
            ref={ref}
            aria-label="Birth year"
            placeholder="Year"
            inputMode="numeric"
            isInvalid={error !== undefined}
            value={invalidAgeText ? '' : String(birthYear ?? '')}
            onChangeText={changeBirthYear}
          />
        </VStack>
        <Text color="muted">or</Text>
        <VStack fill>
          <Input
            aria-label="Age"
            placeholder="Age"
            inputMode="numeric"
            maxLength={2}
            isInvalid={error !== undefined}
            value={age >= 0 && age <= MAX_SHOWN_AGE ? String(age) : invalidAgeText}
            onChangeText={changeAge}
          />
        </VStack>
      </HStack>
    </Field>
  );
}
