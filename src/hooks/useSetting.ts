import { useStore } from 'zustand';
import type { Settings } from 'src/store/settingsStore';
import { useApp } from './useApp';

export function useSetting<Name extends keyof Settings>(name: Name) {
  const { settings } = useApp();
  const value = useStore(settings, state => state[name]);
  const setValue = (next: Settings[Name]) =>
    settings.setState({ [name]: next });
  return [value, setValue] as const;
}
