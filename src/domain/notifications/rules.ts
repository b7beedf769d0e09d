export const CATEGORIES = ['calls', 'messages', 'apps', 'other'] as const;
export const PRIORITIES = ['high', 'normal', 'hidden'] as const;
export type Category = (typeof CATEGORIES)[number];
export type Priority = (typeof PRIORITIES)[number];

export interface Rule {
  category: Category;
  priority: Priority;
}

export interface NotificationRule extends Rule {
  sourcePackage: string;
  /** Names an app that is in no list of the phone's, such as a system service. */
  appName: string;
}

export interface DefaultApps {
  dialler: string;
  sms: string;
}

// Android's own call service, which posts missed calls when the dialler does not.
const TELECOM = 'com.android.server.telecom';

/** The rule for an app that the owner has set none for. */
export function defaultRule(
  packageName: string,
  defaults: DefaultApps,
  androidCategory?: string,
): Rule {
  if (
    androidCategory === 'missed_call' ||
    packageName === defaults.dialler ||
    packageName === TELECOM
  ) {
    return { category: 'calls', priority: 'high' };
  }
  return packageName === defaults.sms
    ? { category: 'messages', priority: 'high' }
    : { category: 'apps', priority: 'normal' };
}
