import { createContext, useContext } from 'react';
import { darkPalette } from './palettes';

export * from './palettes';
export * from './tokens';

/** The palette's colours that text and icons may take. */
export type Ink =
  | 'text'
  | 'mutedText'
  | 'accentText'
  | 'onAccent'
  | 'dangerText'
  | 'warningText';

export const PaletteContext = createContext(darkPalette);

export function usePalette() {
  return useContext(PaletteContext);
}
