import { createStore } from 'zustand/vanilla';
import type { MediaCommand } from 'src/domain/tools/tools';
import type { Services } from 'src/services';
import type { NowPlaying } from 'src/services/glance';
import { createLiveStore } from './liveStore';
import type { PhoneStore } from './phoneStore';

/** What the music bar shows: whatever is playing, or was paused from the bar. */
export function createMusicStore({ media }: Services, phone: PhoneStore) {
  const store = createStore<{ track: NowPlaying | null }>(() => ({
    track: null,
  }));
  const player = createLiveStore(media, { session: null });
  let appPausedHere: string | undefined;

  player.subscribe(({ session }, previous) => {
    if (!session || (session.playing && !previous.session?.playing)) {
      appPausedHere = undefined;
    }
    const shown =
      session && (session.playing || session.packageName === appPausedHere);
    store.setState({ track: shown ? session : null });
  });
  phone.whileAwake(player.keepFresh);

  function send(command: MediaCommand) {
    if (command === 'pause') {
      appPausedHere = store.getState().track?.packageName;
    }
    return media.send(command);
  }

  return { ...store, send };
}

export type MusicStore = ReturnType<typeof createMusicStore>;
