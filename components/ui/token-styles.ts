import { StyleSheet, type TextStyle } from 'react-native';

import { PALETTES, type ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/theme-context';

/** Creates one style for each token, so that the most numerous elements share their styles. */
export function createTokenStyles<Name extends string, Token, Style extends TextStyle>(
  tokens: Record<Name, Token>,
  createStyle: (token: Token) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, createStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const COLOR_STYLES = {
  light: createTokenStyles(PALETTES.light, (color) => ({ color })),
  dark: createTokenStyles(PALETTES.dark, (color) => ({ color })),
};

export function useColorStyle(color: ColorName): TextStyle {
  return COLOR_STYLES[useTheme().colorScheme][color];
}
