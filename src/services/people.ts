import type { Contact } from 'src/domain/contacts/contact';

export interface AddressBook {
  /** Changes whenever the address book may have, so that an unchanged one is not read again. */
  revision(): Promise<number>;
  /** Rejects without the contacts permission. */
  read(): Promise<Contact[]>;
}

export type CallOutcome = 'started' | 'noTelephony' | 'noSim' | 'airplaneMode';

/** Each method rejects when no app takes the request. */
export interface Dialler {
  call(phoneE164: string): Promise<CallOutcome>;
  openDialler(phoneE164: string): Promise<void>;
  openSms(phoneE164: string): Promise<void>;
  openLinkIn(packageName: string, link: string): Promise<void>;
  isInstalled(packageName: string): Promise<boolean>;
}
