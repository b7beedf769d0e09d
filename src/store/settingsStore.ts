import { boolean, object } from 'yup';
import type { Services } from 'src/services';
import { createSavedStore } from './savedStore';

export interface Settings {
  onboarded: boolean;
}

export const defaultSettings: Settings = {
  onboarded: false,
};

export function createSettingsStore({ storage }: Services) {
  return createSavedStore<Settings>(storage, {
    key: 'settings',
    schema: object({
      onboarded: boolean().required(),
    }),
    initial: defaultSettings,
  });
}
