import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui/flex';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The outline that text inputs and picker fields share. */
export function InputFrame({ isFocused, isInvalid, style, children }: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  const validColor = isFocused ? colors.primary : colors.inputBorder;
  const borderColor = isInvalid ? colors.danger : validColor;

  return (
    <Row
      gap="none"
      style={[
        styles.frame,
        { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
        isFocused && styles.focused,
        style,
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: SIZES.control, borderRadius: RADII.control, borderWidth: SIZES.border },
  focused: { outlineStyle: 'solid', outlineWidth: SIZES.border },
});
