import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, type ControlledFieldProps } from './Field';
import { RatingSlider } from './RatingSlider';

interface RatingFieldProps<Fields extends FieldValues> extends ControlledFieldProps<Fields> {
  lastRating: number | undefined;
}

export function RatingField<Fields extends FieldValues>({
  control,
  name,
  label,
  lastRating,
}: RatingFieldProps<Fields>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const hint = lastRating === undefined ? undefined : `Last time: ${lastRating}`;

  return (
    <Field label={label} hint={hint} errorMessage={error?.message} focusRef={ref}>
      <RatingSlider label={label} value={value} onChange={onChange} />
    </Field>
  );
}
