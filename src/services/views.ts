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

export interface Views {
  /** Holds the camera for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
