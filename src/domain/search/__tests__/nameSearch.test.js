import fc from 'fast-check';
import { createNameSearch } from '../nameSearch';
import cases from './names.json';

const searchIn = names => createNameSearch(names, name => name);

const moreCases = [
  {
    query: 'bri',
    name: 'Sean O’Brien',
    matches: true,
    why: 'after an apostrophe',
  },
  {
    query: "o'b",
    name: 'Sean O’Brien',
    matches: true,
    why: 'another apostrophe',
  },
  {
    query: 'emi',
    name: 'E\u0301mile',
    matches: true,
    why: 'a separate accent',
  },
  { query: 'ana', name: 'Ａｎａ', matches: true, why: 'full-width letters' },
  { query: 'ana', name: '𝓐𝓷𝓪', matches: true, why: 'decorative letters' },
  {
    query: 'ΚΩΣ',
    name: 'Κώστας',
    matches: true,
    why: 'a sigma that looks final',
  },
  { query: 'احمد', name: 'أَحْمَد', matches: true, why: 'Arabic vowel points' },
  {
    query: 'sil',
    name: 'Ana\u00a0Silva',
    matches: true,
    why: 'a no-break space',
  },
  { query: 'strauss', name: 'Strauß', matches: true, why: 'sharp s' },
];

test.each([...cases, ...moreCases])(
  '$query in $name: $why',
  ({ query, name, matches }) => {
    expect(searchIn([name])(query)).toEqual(matches ? [name] : []);
  },
);

test('a blank query finds everything, in order', () => {
  expect(searchIn(['Zoe', 'Ana'])('  ')).toEqual(['Zoe', 'Ana']);
});

test('earlier queries never change what a query finds', () => {
  const words = fc.string({
    unit: fc.constantFrom(...'abÉe ’-ß'),
    maxLength: 5,
  });
  fc.assert(
    fc.property(fc.array(words), fc.array(words), (names, queries) => {
      const search = searchIn(names);
      const keystrokes = queries.flatMap(query =>
        [...query].map((_, end) => query.slice(0, end + 1)),
      );
      expect(keystrokes.map(search)).toEqual(
        keystrokes.map(query => searchIn(names)(query)),
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});
