import { array, boolean, object, string, type InferType } from 'yup';
import { NEWS_CATEGORIES } from 'src/domain/sources/news';
import { WALLPAPER_SOURCES } from 'src/domain/sources/wallpaper';
import { TEMP_UNITS, type TempUnit } from 'src/domain/sources/weather';
import type { Services } from 'src/services';
import { createSavedStore } from './savedStore';

const schema = object({
  onboarded: boolean().required(),
  showMessageText: boolean().required(),
  wallpaperSource: string().oneOf(WALLPAPER_SOURCES).required(),
  ownImageUri: string().nullable().defined(),
  tempUnit: string().oneOf(TEMP_UNITS).required(),
  newsCategories: array(string().oneOf(NEWS_CATEGORIES).required())
    .min(1)
    .required(),
});

export type Settings = InferType<typeof schema>;

export function defaultSettings(tempUnit: TempUnit): Settings {
  return {
    onboarded: false,
    showMessageText: false,
    wallpaperSource: 'daily',
    ownImageUri: null,
    tempUnit,
    newsCategories: [...NEWS_CATEGORIES],
  };
}

export function createSettingsStore({ storage, system }: Services) {
  return createSavedStore(storage, {
    key: 'settings',
    schema,
    initial: defaultSettings(system.tempUnit()),
  });
}
