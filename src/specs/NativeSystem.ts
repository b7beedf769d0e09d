import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  getBootCount(): number;
  getUptimeMs(): number;
  getUtcOffsetMinutes(): number;
  /** Lower case, and empty without a SIM. */
  getSimCountry(): string;
  hasNotificationAccess(): Promise<boolean>;
  openNotificationAccessSettings(): void;
  openOverlaySettings(): void;
  openSystemLockSettings(): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VerandaSystem');
