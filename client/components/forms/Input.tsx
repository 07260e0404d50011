import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radii, sizes, spacing, typography } from '@/constants/theme';
import { useColors } from '@/contexts/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  trailing?: ReactNode;
}

const BORDER_WIDTH = 2;

export function Input({ isInvalid, trailing, onBlur, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surface;
  const borderColor = isInvalid ? colors.danger : validBorderColor;

  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
      <TextInput
        aria-invalid={isInvalid}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * BORDER_WIDTH,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The frame's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
