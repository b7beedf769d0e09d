export const MOST_FAVOURITES = 8;

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri: string | null;
}
