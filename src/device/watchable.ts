import type { CodegenTypes } from 'react-native';
import type { Watchable } from 'src/services/watch';

interface WatchableModule<State> {
  read(): Promise<State>;
  setWatching(watching: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

/** The module listens to Android only while its one store listens to the module. */
export function watchable<State>(
  native: WatchableModule<State>,
): Watchable<State> {
  return {
    read: () => native.read(),
    onChange(listener) {
      const subscription = native.onChange(listener);
      native.setWatching(true);
      return () => {
        native.setWatching(false);
        subscription.remove();
      };
    },
  };
}
