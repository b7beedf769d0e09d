import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type LockRoutes = {
  Home: undefined;
  Unlock: undefined;
};

export type MainRoutes = {
  Welcome: undefined;
  PermissionStep: { step: number };
  FirstUnlockMethod: undefined;
  Settings: undefined;
  Permissions: undefined;
  UnlockMethod: undefined;
  TurnOff: undefined;
};

export type LockScreenProps<Name extends keyof LockRoutes> =
  NativeStackScreenProps<LockRoutes, Name>;

export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;
