import type { Contact, FrequentContact } from 'src/domain/contacts/contact';
import { personFrom } from 'src/domain/contacts/phoneNumber';
import { reconcile } from 'src/domain/contacts/reconcile';
import { svgBytes, svgUri } from './drawing';

function face(ground: string, skin: string, hair: string, shirt: string) {
  return svgUri(
    svgBytes(
      64,
      64,
      `<path d="M0 0h64v64H0z" fill="${ground}"/><circle cx="32" cy="27" r="15" fill="${hair}"/>
      <circle cx="32" cy="72" r="26" fill="${shirt}"/><circle cx="32" cy="31" r="11" fill="${skin}"/>
      <path d="M20 29q4-16 22-9l2 9q-10-1-14-6-3 5-10 6z" fill="${hair}"/>`,
    ),
  );
}

export function contact(
  id: string,
  name: string,
  numbers: Record<string, string>,
  extras: Partial<Contact> = {},
): Contact {
  return {
    id,
    name,
    photoUri: null,
    starred: false,
    numbers: Object.entries(numbers).map(([label, text]) => ({ label, text })),
    ...extras,
  };
}

export const sampleContacts = [
  contact(
    '1',
    'Ana Silva',
    {
      Mobile: '(202) 555-0143',
      Other: '+1 202 555 0143',
      Work: '202-555-0170 ext. 12',
    },
    {
      starred: true,
      photoUri: face('#F6C79B', '#C98A62', '#3A2418', '#B5483A'),
    },
  ),
  contact(
    '2',
    '❤️Mum',
    { Home: '202 555 0111' },
    {
      starred: true,
      photoUri: face('#BFD8F2', '#EBC1A0', '#8A8F98', '#4B5FA8'),
    },
  ),
  contact('3', 'Dad', { Home: '202 555 0111' }),
  contact(
    '4',
    'Raj (Work)',
    { Mobile: '+91 81234 56789' },
    { photoUri: face('#C9E8CF', '#9A6641', '#17120F', '#E0A52E') },
  ),
  contact('5', 'Émile Roux', { Mobile: '+1 514 555 0134' }),
  contact('6', 'ليلى حداد', { Mobile: '+1 415 555 0122' }),
  contact('7', 'Maximiliana Wolfeschlegel-Featherstonehaugh', {
    Work: '+44 (0)20 7946 0958',
  }),
  contact('8', 'Sean O’Brien', { Mobile: '312 555 0188' }),
  contact('9', '王小明', { Mobile: '415 555 0166' }),
  contact('10', 'Иван Петров', { Mobile: '415 555 0177' }),
  contact('11', 'अनिल शर्मा', { Mobile: '312 555 0155' }),
  contact('12', 'Corner Pizza', { Work: '555-0143' }),
  contact('13', 'Łukasz Nowak', { Mobile: '312 555 0101' }),
  contact('14', 'İpek Kaya', { Home: '312 555 0103', Mobile: '312 555 0102' }),
  contact('15', 'Amara Okafor', { Mobile: '202 555 0199' }),
];

/** The frequent contacts that the picker would save for `chosen`. */
export function frequent(chosen: Contact[], book = chosen): FrequentContact[] {
  const people = chosen.map(each => ({
    ...personFrom(each, 'US'),
    id: `saved-${each.id}`,
    contactId: each.id,
    link: 'linked' as const,
    knownNumbers: [],
    lookalikes: [],
  }));
  return reconcile(people, book, 'US');
}
