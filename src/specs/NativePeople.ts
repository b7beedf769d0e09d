import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Rejects without the contacts permission. */
  getAddressBookRevision(): Promise<number>;
  call(
    phoneE164: string,
  ): Promise<'started' | 'noTelephony' | 'noSim' | 'airplaneMode'>;
  openDialler(phoneE164: string): Promise<void>;
  openSms(phoneE164: string): Promise<void>;
  openLinkIn(packageName: string, link: string): Promise<void>;
  isInstalled(packageName: string): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaPeople');
