import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, type ColorName } from '@/constants/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface TextButtonProps extends TouchableProps {
  label: string;
  color?: ColorName;
}

export function TextButton({
  label,
  color = 'primary',
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
