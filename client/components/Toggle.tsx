import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useColors } from '@/contexts/theme';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const colors = useColors();
  // react-native-web draws a smaller switch, with its own prop for the thumb's color when on.
  const webProps = Platform.select({
    web: { activeThumbColor: colors.switchThumb, style: { height: 26 } },
  });
  return (
    <Switch
      // The native Switch ignores aria-label, and on iOS aligns itself to the top.
      accessibilityLabel={label}
      style={{ alignSelf: 'center' }}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.switchThumb}
      trackColor={{ false: colors.muted, true: colors.primary }}
      {...webProps}
    />
  );
}
