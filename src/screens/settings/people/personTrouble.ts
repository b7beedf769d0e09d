import type { FrequentContact } from 'src/domain/contacts/contact';

export function personTrouble({
  link,
  phoneE164,
}: FrequentContact): string | null {
  if (link === 'contactGone') {
    return 'No longer in your contacts';
  }
  if (link === 'numberGone') {
    return 'This number is no longer in your contacts';
  }
  return phoneE164 ? null : 'Number isn’t valid. It may lack an area code.';
}
