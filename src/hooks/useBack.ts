import { useEffect } from 'react';
import type { AppWindow } from 'src/services/lock';
import { useApp } from './useApp';

/** React Native's BackHandler is shared by both windows, so each hears its own Back here. */
export function useBack(appWindow: AppWindow, goBack: () => void) {
  const { lockWindow } = useApp().services;
  useEffect(
    () =>
      lockWindow.onBack(pressedIn => {
        if (pressedIn === appWindow) {
          goBack();
        }
      }),
    [lockWindow, appWindow, goBack],
  );
}
