import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Status = {
  enabled: boolean;
  locked: boolean;
  hasSecret: boolean;
  hasSystemLock: boolean;
  canShow: boolean;
  screenOn: boolean;
  inCall: boolean;
  front: 'lock' | 'main' | 'none';
};

export interface Spec extends TurboModule {
  getStatus(): Status;
  startWatching(): void;
  setEnabled(enabled: boolean): Promise<void>;
  setHasSecret(hasSecret: boolean): Promise<void>;
  setSecretOnScreen(onScreen: boolean): void;
  dismissSystemLock(): Promise<boolean>;
  confirmSystemCredential(): Promise<boolean>;
  unlock(): Promise<boolean>;
  openEmergencyDialler(): void;
  openMainWindow(): void;
  leaveMainWindow(): void;
  readonly onStatus: CodegenTypes.EventEmitter<Status>;
  readonly onBack: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaLock');
