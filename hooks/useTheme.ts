import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { CORNER, LIGHT, type Palette } from '@/constants/theme';
import { memoize } from '@/utils/memoize';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook for a style sheet that is built once for light and once for dark. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const sheetFor = memoize((palette: Palette) => StyleSheet.create(describe(palette)));
  return () => sheetFor(useContext(PaletteContext));
}

/** A white card with a hairline border: the ground of nearly every part. */
export function bordered(palette: Palette, borderRadius: number = CORNER.card) {
  return {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius,
  };
}
