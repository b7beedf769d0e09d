import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Hash = { rounds: number; salt: string; hash: string };

export interface Spec extends TurboModule {
  create(secret: string): Promise<Hash>;
  matches(
    secret: string,
    rounds: number,
    salt: string,
    hash: string,
  ): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaSecret');
