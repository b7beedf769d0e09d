import { TurboModuleRegistry, type TurboModule } from 'react-native';

type App = { packageName: string; label: string; iconUri: string | null };

export interface Spec extends TurboModule {
  revision(): Promise<number>;
  read(): Promise<App[]>;
  launch(packageName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaApps');
