import type { CodegenTypes } from 'react-native';
import type { LiveSource } from 'src/services/watch';

interface WatchableModule<State> {
  read(): Promise<State>;
  setWatching(watching: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

/** The module listens to Android only while its one store listens to the module. */
export function liveSource<State>(
  module: WatchableModule<State>,
): LiveSource<State> {
  return {
    read: () => module.read(),
    onChange(listener) {
      const subscription = module.onChange(listener);
      module.setWatching(true);
      return () => {
        module.setWatching(false);
        subscription.remove();
      };
    },
  };
}
