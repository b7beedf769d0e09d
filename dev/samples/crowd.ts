import type { Contact } from 'src/domain/contacts/contact';
import { createRandom } from './random';

const LATIN =
  'an ar be ca da el fa gi ha is jo ka li ma ne ol pa ra sa ti ur va wen ya zo'.split(
    ' ',
  );
const SCRIPTS = [
  ...Array<string[]>(15).fill(LATIN),
  ...Array<string[]>(3).fill([
    ...LATIN,
    ...'é ño ło mü ça ší o’ n-'.split(' '),
  ]),
  'ан ва ди ев ко ми ов ра'.split(' '),
  'अ नि ल श र्मा कु मा रा'.split(' '),
];

/** Made-up people: mostly plain Latin names, some with accents, one in ten in another script. */
export function generateCrowd(count: number, seed = 1): Contact[] {
  const { below, pick } = createRandom(seed);
  const times = <Item>(length: number, make: () => Item) =>
    Array.from({ length }, make);

  function word(syllables: string[]): string {
    const letters = times(2 + below(3), () => pick(syllables)).join('');
    return letters[0].toUpperCase() + letters.slice(1);
  }

  return Array.from({ length: count }, (_, index) => {
    const script = pick(SCRIPTS);
    return {
      id: String(1000 + index),
      name: times(pick([1, 2, 2, 2, 3]), () => word(script)).join(' '),
      photoUri: null,
      starred: false,
      numbers: times(pick([1, 1, 2]), () => ({
        label: pick(['Mobile', 'Home', 'Work']),
        text: `${pick(['(202) ', '+1 415 ', '312-'])}555-${1000 + below(9000)}`,
      })),
    };
  });
}
