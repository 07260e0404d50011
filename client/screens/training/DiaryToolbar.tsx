import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { toChoices } from '@/components/ChoiceChips';
import { DateTimeInput } from '@/components/forms/DateTimeInput';
import { Field } from '@/components/forms/Field';
import { Input } from '@/components/forms/Input';
import { HorseFilterChip } from '@/components/HorseFilterChip';
import { SelectChip } from '@/components/SelectChip';
import { HStack, VStack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useMatchCount } from '@/hooks/useTrainingStats';
import { formatCount } from '@/lib/format/text';
import { MAX_LENGTH } from '@domain/fields';
import { TRAINING_TYPE_LABELS } from '@domain/trainingSession';
import type { DiaryFilters } from './useDiaryFilters';

const TYPE_CHOICES = [{ value: undefined, label: 'All types' }, ...toChoices(TRAINING_TYPE_LABELS)];
const RANGE_ENDS = toChoices({ from: 'From', to: 'To' });

function MatchSummary({ filters, clearFilters }: DiaryFilters): ReactElement {
  const matchCount = useMatchCount(filters);
  return (
    <HStack style={styles.summary}>
      <Text accessibilityLiveRegion="polite" variant="detail" color="muted">
        {matchCount !== undefined && formatCount(matchCount, 'session matches', 'sessions match')}
      </Text>
      <TextButton label="Clear filters" onPress={clearFilters} />
    </HStack>
  );
}

function DateRangeInputs({
  input,
  filters: { from, to },
  updateInput,
}: DiaryFilters): ReactElement {
  const isReversed = from !== undefined && to !== undefined && from > to;
  return (
    <>
      <HStack gap="sm">
        {RANGE_ENDS.map(({ value: name, label }) => (
          <VStack key={name} fill>
            <Field label={label}>
              <DateTimeInput
                label={label}
                value={input[name]}
                isInvalid={isReversed}
                onChange={(day) => updateInput({ [name]: day })}
              />
            </Field>
          </VStack>
        ))}
      </HStack>
      {isReversed && (
        <Text role="alert" variant="detail" color="danger">
          The first date is after the last.
        </Text>
      )}
    </>
  );
}

export function DiaryToolbar(diaryFilters: DiaryFilters): ReactElement {
  const { input, filters, isFiltered, updateInput } = diaryFilters;
  const [isRangeExpanded, setIsRangeExpanded] = useState(false);

  return (
    <>
      <HStack gap="sm">
        <VStack fill>
          <Input
            aria-label="Search notes"
            placeholder="Search notes"
            enterKeyHint="search"
            clearButtonMode="while-editing"
            autoCorrect={false}
            maxLength={MAX_LENGTH.other}
            value={input.searchText}
            onChangeText={(searchText) => updateInput({ searchText })}
          />
        </VStack>
        <Chip
          label="Dates"
          aria-expanded={isRangeExpanded}
          trailingIcon={isRangeExpanded ? 'chevron-up' : 'chevron-down'}
          isSelected={Boolean(filters.from ?? filters.to)}
          onPress={() => setIsRangeExpanded(!isRangeExpanded)}
        />
      </HStack>
      <ChipRow>
        <HorseFilterChip />
        <SelectChip
          label="Filter by type"
          choices={TYPE_CHOICES}
          value={input.type}
          onChange={(type) => updateInput({ type })}
        />
      </ChipRow>
      {isRangeExpanded && <DateRangeInputs {...diaryFilters} />}
      {isFiltered && <MatchSummary {...diaryFilters} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
});
