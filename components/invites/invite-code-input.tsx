import { useState, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { Column, Row } from '@/components/ui/flex';
import { InputFrame } from '@/components/ui/input-frame';
import { Text } from '@/components/ui/text';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';
import { INVITE_CODE_LENGTH } from '@/domain/invites/invite-code';

// Android's predictive keyboards repeat characters when a controlled input changes their case.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

interface InviteCodeInputProps extends Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing'> {
  ref: Ref<TextInput>;
  /** Names the input for screen readers. */
  label: string;
  value: string;
  isInvalid: boolean;
}

/** One box per character, under one invisible input that takes typing and the paste menu. */
export function InviteCodeInput({
  label,
  value,
  isInvalid,
  ...inputProps
}: InviteCodeInputProps): ReactNode {
  const { colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <Column key={index} fill>
            <InputFrame isFocused={isFocused && index === cursorIndex} isInvalid={isInvalid}>
              <Column fill align="center">
                <Text variant="detailTitle" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
                  {value[index]}
                </Text>
              </Column>
            </InputFrame>
          </Column>
        ))}
      </Row>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        selection={{ start: value.length, end: value.length }}
        keyboardType={KEYBOARD_TYPE}
        keyboardAppearance={colorScheme}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touch to a view whose opacity is below 0.01.
  input: { ...StyleSheet.absoluteFillObject, color: 'transparent', opacity: 0.02 },
});
