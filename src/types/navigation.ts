import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { InstalledApp } from 'src/domain/apps/app';
import type { Contact } from 'src/domain/contacts/contact';
import type { Recipient } from 'src/domain/lock/actions';

export type LockRoutes = {
  Home: undefined;
  Unlock: undefined;
  Contacts: undefined;
  ChooseChatApp: { to: Recipient };
  Notifications: undefined;
  Tools: undefined;
  Camera: undefined;
  Search: undefined;
  News: undefined;
};

export type MainRoutes = {
  Welcome: undefined;
  PermissionStep: { step: number };
  FirstUnlockMethod: undefined;
  Settings: undefined;
  Permissions: undefined;
  UnlockMethod: undefined;
  TurnOff: undefined;
  People: undefined;
  AddPeople: undefined;
  ChooseNumber: { contact: Contact };
  Person: { id: string };
  Favourites: undefined;
  ChooseApps: undefined;
  NotificationRules: undefined;
  Rule: { app: InstalledApp };
  Wallpaper: undefined;
  Weather: undefined;
  NewsCategories: undefined;
  Rewards: undefined;
  Reader: { url: string };
};

export type LockScreenProps<Name extends keyof LockRoutes> =
  NativeStackScreenProps<LockRoutes, Name>;

export type MainScreenProps<Name extends keyof MainRoutes> =
  NativeStackScreenProps<MainRoutes, Name>;
