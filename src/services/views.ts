import type { ComponentType, Ref } from 'react';

export interface Shutter {
  /** Resolves once the photo is in the gallery. */
  takePhoto(): Promise<void>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  facing: 'back' | 'front';
  onError(): void;
}

export interface WebHistory {
  goBack(): void;
}

export interface WebPageProps {
  ref: Ref<WebHistory>;
  url: string;
  onProgress(fraction: number): void;
  onNavigate(page: { url: string; canGoBack: boolean }): void;
  onError(): void;
}

export interface Views {
  WebPage: ComponentType<WebPageProps>;
  /** Holds the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
