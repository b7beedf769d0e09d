/** Wallpaper files in the app's own storage, named by URI. */
export interface Pictures {
  /** Lets the user pick a photo and keeps a scaled copy. Null when they cancel. */
  pick(): Promise<string | null>;
  /** Rejects, and leaves no file, unless the bytes are an image. */
  save(name: string, bytes: Uint8Array): Promise<string>;
  exists(uri: string): Promise<boolean>;
  remove(uri: string): Promise<void>;
}
