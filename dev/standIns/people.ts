import type { AddressBook, Dialler } from 'src/services/people';
import type { Phone } from '../phone/createPhone';
import { generateCrowd } from '../samples/crowd';
import { revisionOf } from './revision';

export function createAddressBook(phone: Phone): AddressBook {
  return {
    revision: revisionOf(() => {
      phone.demand('contacts');
      return [phone.getState().contacts, phone.getState().crowded];
    }),
    async read() {
      phone.demand('contacts');
      const { contacts, crowded } = phone.getState();
      return crowded ? [...contacts, ...generateCrowd(5000)] : contacts;
    },
  };
}

export function createDialler(phone: Phone): Dialler {
  const isInstalled = async (packageName: string) =>
    phone.getState().chatApps.includes(packageName);
  return {
    async call(phoneE164) {
      phone.demand('calls');
      const { airplaneMode, noSim } = phone.getState();
      if (airplaneMode || noSim) {
        return airplaneMode ? 'airplaneMode' : 'noSim';
      }
      phone.record(`Call ${phoneE164}`);
      phone.setState({ call: `Calling ${phoneE164}` });
      return 'started';
    },
    openDialler: async phoneE164 => phone.launch(`tel:${phoneE164}`),
    openSms: async phoneE164 => phone.launch(`smsto:${phoneE164}`),
    async openLinkIn(packageName, link) {
      if (!(await isInstalled(packageName))) {
        throw new Error('No activity takes the link');
      }
      phone.launch(`${link} in ${packageName}`);
    },
    isInstalled,
  };
}
