import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { ControlledFieldProps } from './Field';

export function SwitchField<Fields extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Fields>): ReactElement {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} description={hint} value={value} onChange={onChange} />;
}
