import { boolean, object } from 'yup';
import type { Services } from 'src/services';
import { createSavedStore } from './savedStore';

export interface Settings {
  onboarded: boolean;
  showMessageText: boolean;
}

export const defaultSettings: Settings = {
  onboarded: false,
  showMessageText: false,
};

export function createSettingsStore({ storage }: Services) {
  return createSavedStore<Settings>(storage, {
    key: 'settings',
    schema: object({
      onboarded: boolean().required(),
      showMessageText: boolean().required(),
    }),
    initial: defaultSettings,
  });
}
