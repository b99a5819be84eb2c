import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

interface InputFrameProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The outline that text inputs and picker fields share. */
export function InputFrame({ isFocused, isInvalid, children }: InputFrameProps): ReactNode {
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
