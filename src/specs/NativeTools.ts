import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type States = {
  flashlight: boolean | null;
  wifi: boolean | null;
  bluetooth: boolean | null;
  ringer: 'ring' | 'vibrate' | 'silent';
};

export interface Spec extends TurboModule {
  read(): Promise<States>;
  setWifi(on: boolean): Promise<void>;
  setBluetooth(on: boolean): Promise<void>;
  setRinger(mode: 'ring' | 'vibrate' | 'silent'): Promise<void>;
  setWatching(watching: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaTools');
