export type RingerMode = 'ring' | 'vibrate' | 'silent';

export type Toggle = 'flashlight' | 'wifi' | 'bluetooth';

/** A toggle is null when the phone lacks it, or another app holds it. */
export interface ToolStates extends Record<Toggle, boolean | null> {
  ringer: RingerMode | null;
}

export const unknownTools: ToolStates = {
  flashlight: null,
  wifi: null,
  bluetooth: null,
  ringer: null,
};

export type MediaCommand = 'previous' | 'play' | 'pause' | 'next';
