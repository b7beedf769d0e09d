import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Stop } from 'src/services/watch';
import { afterFirstFrame } from 'src/store/afterFirstFrame';
import { isAwake } from 'src/store/phoneStore';
import { useApp } from './useApp';

/** Whether someone can see this screen right now. */
export function useIsVisible(): boolean {
  const awake = useStore(useApp().phone, isAwake);
  return useIsFocused() && awake;
}

/** Runs `start` while the phone is awake, once the first frame has had its turn. */
export function useSoonAfterWaking(start: () => Stop, wanted: boolean) {
  const running = useStore(useApp().phone, isAwake) && wanted;
  useEffect(() => {
    if (!running) {
      return;
    }
    let stop: Stop | undefined;
    const cancel = afterFirstFrame(() => (stop = start()));
    return () => {
      cancel();
      stop?.();
    };
  }, [running, start]);
}

export function useWhileVisible(start: () => Stop) {
  const visible = useIsVisible();
  useEffect(() => (visible ? start() : undefined), [visible, start]);
}
