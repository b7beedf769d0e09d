import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps content clear of the status bar, the home bar and cut-outs. */
export function useSafePadding() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
}
