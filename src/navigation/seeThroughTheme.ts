import { DarkTheme, type Theme } from '@react-navigation/native';

/** Each window paints its own background behind its stack. */
export const seeThroughTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};
