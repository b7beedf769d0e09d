import { useStore } from 'zustand';
import type { WallClock } from 'src/domain/time/wallClock';
import { useApp } from './useApp';

/** Re-renders on a tick only when what `read` returns has changed. */
export function useClock<Value>(read: (clock: WallClock) => Value): Value {
  return useStore(useApp().clock, read);
}
