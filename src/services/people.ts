import type { Contact } from 'src/domain/contacts/contact';
import type { ListSource } from './watch';

/** Rejects without the contacts permission. */
export type AddressBook = ListSource<Contact>;

export type CallOutcome = 'started' | 'noTelephony' | 'noSim' | 'airplaneMode';

/** Each method rejects when no app takes the request. */
export interface Dialler {
  call(phoneE164: string): Promise<CallOutcome>;
  openDialler(phoneE164: string): Promise<void>;
  openSms(phoneE164: string): Promise<void>;
  openLinkIn(packageName: string, link: string): Promise<void>;
  isInstalled(packageName: string): Promise<boolean>;
}
