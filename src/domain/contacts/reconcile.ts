import type { Contact, FrequentContact } from './contact';
import { lastDigits } from './dialText';
import { isSameNumber, numberChoices, type NumberChoice } from './phoneNumber';

interface Candidate {
  contact: Contact;
  choices: NumberChoice[];
  sameId: boolean;
  sameName: boolean;
  sameNumber: boolean;
}

const endingsOf = (contact: Contact) =>
  contact.numbers.map(({ text }) => lastDigits(text));

const fingerprint = (contact: Contact) =>
  [contact.name, ...new Set(endingsOf(contact).sort())].join('|');

/** One cheap pass, so that only the numbers of a few contacts are ever parsed. */
function shortlist(people: FrequentContact[], book: Contact[]): Contact[] {
  const ids = new Set(people.map(person => person.contactId));
  const names = new Set(people.map(person => person.displayName));
  const endings = new Set(people.map(person => lastDigits(person.number.text)));
  return book.filter(
    ({ id, name, numbers }) =>
      ids.has(id) ||
      names.has(name) ||
      numbers.some(({ text }) => endings.has(lastDigits(text))),
  );
}

/** Two of id, name and number must agree, because any one alone can belong to someone else. */
function identify(
  person: FrequentContact,
  candidates: Candidate[],
): Candidate | undefined {
  const certain = candidates.filter(each => each.sameName && each.sameNumber);
  const edited = candidates.find(
    ({ contact, sameId, sameName, sameNumber }) =>
      person.link !== 'contactGone' &&
      sameId &&
      (sameName || sameNumber) &&
      !person.lookalikes.includes(fingerprint(contact)),
  );
  return certain.find(each => each.sameId) ?? certain[0] ?? edited;
}

/** The saved number, or else the only one that can have replaced it. */
function followNumber(
  person: FrequentContact,
  choices: NumberChoice[],
): NumberChoice | undefined {
  const kept = choices.find(choice => isSameNumber(choice, person));
  if (kept) {
    // A foreign SIM must not turn a saved local number into a stranger's.
    return {
      number: kept.number,
      phoneE164: person.phoneE164 ?? kept.phoneE164,
    };
  }
  const added = choices.filter(
    ({ number }) => !person.knownNumbers.includes(lastDigits(number.text)),
  );
  const hasSameLabel = ({ number }: NumberChoice) =>
    number.label === person.number.label;
  const likeliestFirst = [
    added.filter(hasSameLabel),
    added,
    choices.filter(hasSameLabel),
    choices,
  ];
  return likeliestFirst.find(group => group.length === 1)?.[0];
}

/** Brings saved people up to date with the address book. Nobody is ever dropped. */
export function reconcile(
  people: FrequentContact[],
  book: Contact[],
  region: string,
): FrequentContact[] {
  // An address book reads as empty in the middle of a sync.
  if (book.length === 0) {
    return people;
  }
  const shortlisted = shortlist(people, book).map(contact => ({
    contact,
    choices: numberChoices(contact, region),
  }));

  return people.map(person => {
    const candidates = shortlisted.map(({ contact, choices }) => ({
      contact,
      choices,
      sameId: contact.id === person.contactId,
      sameName: contact.name === person.displayName,
      sameNumber: choices.some(choice => isSameNumber(choice, person)),
    }));
    const match = identify(person, candidates);
    if (!match) {
      return { ...person, link: 'contactGone', photoUri: null };
    }
    const { contact, choices } = match;
    const choice = followNumber(person, choices);
    return {
      ...person,
      ...choice,
      link: choice ? 'linked' : 'numberGone',
      contactId: contact.id,
      displayName: contact.name,
      photoUri: contact.photoUri,
      knownNumbers: endingsOf(contact),
      lookalikes: candidates
        .filter(
          each =>
            each.contact !== contact && (each.sameName || each.sameNumber),
        )
        .map(each => fingerprint(each.contact)),
    };
  });
}
