import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { gap } from 'src/theme';

const TALL_SCREEN = 720;

/** The space above and below the clock. A small phone has none to spare. */
export function useClockMargin(): number {
  return useSafeAreaFrame().height >= TALL_SCREEN ? gap.xl : 0;
}
