import { usePalette, type Ink } from 'src/theme';

export type Emphasis = 'primary' | 'secondary' | 'glass' | 'quiet';

/** The fill of a button and the ink that reads on it. */
export function useEmphasis(emphasis: Emphasis): { fill?: string; ink: Ink } {
  const palette = usePalette();
  switch (emphasis) {
    case 'primary':
      return { fill: palette.accent, ink: 'onAccent' };
    case 'secondary':
      return { fill: palette.raised, ink: 'text' };
    case 'glass':
      return { fill: palette.surface, ink: 'text' };
    case 'quiet':
      return { ink: 'text' };
  }
}
