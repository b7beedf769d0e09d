import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type Posted = {
  key: string;
  packageName: string;
  appName: string;
  androidCategory: string;
  title: string;
  text: string;
  postedAt: number;
  clearable: boolean;
};

type Shade = {
  notifications: Posted[];
  defaultApps: { dialler: string; sms: string };
};

export interface Spec extends TurboModule {
  read(): Promise<Shade>;
  open(key: string): Promise<void>;
  cancel(key: string): Promise<void>;
  setWatching(watching: boolean): void;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaNotifications');
