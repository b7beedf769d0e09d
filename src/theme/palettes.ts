export interface Palette {
  isDark: boolean;
  page: string;
  surface: string;
  raised: string;
  /** Opaque, for what floats over other content. */
  floating: string;
  outline: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  accentText: string;
  accentWash: string;
  dangerText: string;
  warningText: string;
  warningWash: string;
}

export const darkPalette: Palette = {
  isDark: true,
  page: '#0A0E1A',
  surface: '#111827',
  raised: '#1F2937',
  floating: '#1F2937',
  outline: '#6B7280',
  text: '#F9FAFB',
  mutedText: '#A8B0BD',
  accent: '#34D399',
  onAccent: '#04241A',
  accentText: '#34D399',
  accentWash: '#12332F',
  dangerText: '#FCA5A5',
  warningText: '#FCD34D',
  warningWash: '#33290F',
};

export const lightPalette: Palette = {
  isDark: false,
  page: '#FAFAFA',
  surface: '#FFFFFF',
  raised: '#EDEFF2',
  floating: '#FFFFFF',
  outline: '#8A919E',
  text: '#111827',
  mutedText: '#555E6C',
  accent: '#10B981',
  onAccent: '#04241A',
  accentText: '#046C4E',
  accentWash: '#DDF7EB',
  dangerText: '#B91C1C',
  warningText: '#854D0E',
  warningWash: '#FEF3C7',
};

/** Over the wallpaper. Eight-digit colours end in their opacity. */
export const glassPalette: Palette = {
  ...darkPalette,
  page: '#0A0E1AC7',
  surface: '#1F293BD1',
  raised: '#313D52E3',
  floating: '#111827',
  outline: '#9CA3AF',
  text: '#FFFFFF',
  mutedText: '#D8DDE5',
  accentText: '#86EFC5',
  dangerText: '#FECACA',
  warningText: '#FDE68A',
};

/** Lies under text that stands directly on a photo, and behind sheets. */
export const scrim = { colour: '#0A0E1A', opacity: 0.6 };

export const duskGradient = ['#111B3A', '#14415A', '#1B8270'];
