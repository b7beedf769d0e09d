import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Stop } from 'src/services/watch';
import { isAwake } from 'src/store/phoneStore';
import { useApp } from './useApp';

/** Whether someone can see this screen right now. */
export function useIsVisible(): boolean {
  const awake = useStore(useApp().phone, isAwake);
  return useIsFocused() && awake;
}

export function useWhileVisible(start: () => Stop | void) {
  const visible = useIsVisible();
  useEffect(() => (visible ? start() : undefined), [visible, start]);
}
