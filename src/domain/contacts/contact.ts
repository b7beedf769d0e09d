import type { ChatApp } from './chatApps';

export const MOST_PEOPLE = 12;

export interface ContactNumber {
  label: string;
  text: string;
}

/** A row of the phone's address book. A sync can change its id or give it to someone else. */
export interface Contact {
  id: string;
  name: string;
  photoUri: string | null;
  starred: boolean;
  numbers: ContactNumber[];
}

/** Someone with call, SMS and chat buttons. */
export interface Person {
  id: string;
  displayName: string;
  photoUri: string | null;
  number: ContactNumber;
  /** Null when the number is not valid. */
  phoneE164: string | null;
  chatApp: ChatApp | null;
  lastUsed: string | null;
}

export const LINK_STATES = ['linked', 'contactGone', 'numberGone'] as const;

/** What the address book said about a person when it was last read. */
interface ContactLink {
  contactId: string;
  link: (typeof LINK_STATES)[number];
  knownNumbers: string[];
  /** Other contacts with this name or number, so that none is taken for this person later. */
  lookalikes: string[];
}

export interface FrequentContact extends Person, ContactLink {}

/** Null for a deleted contact, whose old id may be someone else's by now. */
function currentContactId({ link, contactId }: FrequentContact): string | null {
  return link === 'contactGone' ? null : contactId;
}

export function isSavedAs(person: FrequentContact, contact: Contact): boolean {
  return currentContactId(person) === contact.id;
}

export function savedContactIds(people: FrequentContact[]): Set<string | null> {
  return new Set(people.map(currentContactId));
}

export function initialsOf(name: string): string {
  const letters = name
    .replace(/\([^()]*\)/g, '')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? []);
  return (
    letters.length > 1 ? letters[0] + letters.at(-1) : letters.join('')
  ).toUpperCase();
}

/** Android names a nameless contact by its number, and no number is drawn before unlock. */
export function nameWithoutNumber(name: string): string {
  return (
    name.replace(/[+(]{0,2}(?:\p{Nd}[\s().-]{0,3}){7,}/gu, '').trim() ||
    'Unnamed contact'
  );
}
