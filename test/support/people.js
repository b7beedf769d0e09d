import { contact, frequent } from '../../dev/samples/people';
import { labels, saved, startLocked, swipe } from './phone';

export { contact };
export const ana = contact('1', 'Ana', { Mobile: '202 555 0143' });
export const ben = contact('2', 'Ben', { Mobile: '202 555 0177' });

export const withPeople = (chosen, book = chosen) => ({
  contacts: book,
  disk: { people: saved({ list: frequent(chosen, book) }) },
});

export async function openPeoplePanel(changes, replace) {
  const phone = await startLocked(
    { ...withPeople([ana, ben]), ...changes },
    replace,
  );
  await swipe('right');
  return phone;
}

export const namesOnPanel = () =>
  labels('button', /^Call /).map(label => label.replace('Call ', ''));
