import Contacts from 'react-native-contacts';
import type { AddressBook, Dialler } from 'src/services/people';
import NativePeople from 'src/specs/NativePeople';
import { permissions } from './permissions';

/** The library lists the owner's own profile too, with an id of -1 or one near 2^63. */
function isProfileId(recordID: string): boolean {
  return Number(recordID) < 0 || Number(recordID) > Number.MAX_SAFE_INTEGER;
}

export const addressBook: AddressBook = {
  revision: () => NativePeople.getAddressBookRevision(),
  async read() {
    // Without the permission the library throws on its own thread, which ends the process.
    if (!(await permissions.isGranted('contacts'))) {
      throw new Error('No access to contacts');
    }
    return (await Contacts.getAll())
      .filter(({ recordID }) => !isProfileId(recordID))
      .map(contact => ({
        id: contact.recordID,
        name: contact.displayName || (contact.phoneNumbers[0]?.number ?? ''),
        photoUri: contact.thumbnailPath || null,
        starred: contact.isStarred,
        numbers: contact.phoneNumbers.map(({ label, number }) => ({
          label,
          text: number,
        })),
      }));
  },
};

export const dialler: Dialler = NativePeople;
