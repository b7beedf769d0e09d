import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Session = {
  packageName: string;
  title: string;
  artist: string;
  playing: boolean;
};

export interface Spec extends TurboModule {
  read(): Promise<{ session: Session | null }>;
  send(command: 'previous' | 'play' | 'pause' | 'next'): Promise<void>;
  setWatching(watching: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaMedia');
