import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';
import type { Contact, Person } from './contact';
import { dialText } from './dialText';

const LONGEST_TEXT = 250;
// Mexico dropped the 1 before mobile numbers in 2019, but address books still hold it.
const OLD_MEXICAN_MOBILE = /^\+521(?=\d{10}$)/;
const MOBILE_LABEL = /mob|cell|móv/i;

export type NumberChoice = Pick<Person, 'number' | 'phoneE164'>;

/** Null unless the whole text is one valid number. `region` completes one without a country code. */
export function toE164(text: string, region: string): string | null {
  if (text.length > LONGEST_TEXT) {
    return null;
  }
  const country = region.toUpperCase();
  const digits = dialText(text).replace(OLD_MEXICAN_MOBILE, '+52');
  const parsed = parsePhoneNumberFromString(digits, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return parsed?.isValid() ? parsed.number : null;
}

export function isSameNumber(a: NumberChoice, b: NumberChoice): boolean {
  return (
    a.number.text === b.number.text ||
    (a.phoneE164 !== null && a.phoneE164 === b.phoneE164)
  );
}

/** A contact's numbers, each once however it is spelled. */
export function numberChoices(
  contact: Contact,
  region: string,
): NumberChoice[] {
  return contact.numbers
    .map(number => ({ number, phoneE164: toE164(number.text, region) }))
    .filter(
      (choice, index, all) =>
        all.findIndex(other => isSameNumber(other, choice)) === index,
    );
}

/** Someone found by search, on the number most likely to take a call, a text and a chat. */
export function personFrom(contact: Contact, region: string): Person {
  const choices = numberChoices(contact, region);
  const valid = choices.filter(choice => choice.phoneE164);
  const mobile = valid.find(choice => MOBILE_LABEL.test(choice.number.label));
  return {
    id: `contact-${contact.id}`,
    displayName: contact.name,
    photoUri: contact.photoUri,
    chatApp: null,
    lastUsed: null,
    ...(mobile ?? valid[0] ?? choices[0]),
  };
}
