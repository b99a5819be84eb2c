import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type StyleProp,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';

import { InputFrame } from '@/components/ui/input-frame';
import { SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  /** Names the input for screen readers. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  frameStyle?: StyleProp<ViewStyle>;
}

export function TextInput({
  label,
  isInvalid,
  leading,
  trailing,
  frameStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} style={frameStyle}>
      {leading}
      <NativeTextInput
        {...props}
        aria-label={label}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.foreground },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    padding: SPACING.md,
    // InputFrame draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZES.textArea, maxHeight: SIZES.textArea * 2, textAlignVertical: 'top' },
});
