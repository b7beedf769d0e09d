import { useStore } from 'zustand';
import { Emblem } from 'src/components/Emblem';
import { RoundButton } from 'src/components/RoundButton';
import type { MediaCommand } from 'src/domain/tools/tools';
import { useApp } from 'src/hooks/useApp';
import { Strip } from './Strip';

export function MusicBar() {
  const { lock, music } = useApp();
  const track = useStore(music, state => state.track);
  if (!track) {
    return null;
  }
  const send = (command: MediaCommand) => () =>
    lock.run({ kind: 'media', command });
  return (
    <Strip
      leading={<Emblem icon="music" />}
      title={track.title || 'Now playing'}
      detail={track.artist}
    >
      <RoundButton
        icon="backward-step"
        label="Previous track"
        onPress={send('previous')}
      />
      {track.playing ? (
        <RoundButton icon="pause" label="Pause" onPress={send('pause')} />
      ) : (
        <RoundButton icon="play" label="Play" onPress={send('play')} />
      )}
      <RoundButton
        icon="forward-step"
        label="Next track"
        onPress={send('next')}
      />
    </Strip>
  );
}
