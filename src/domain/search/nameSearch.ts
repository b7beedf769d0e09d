import { fold } from './fold';

/** A space before every word turns "starts a word" into a plain substring test. */
function searchableText(name: string): string {
  const words = ' ' + fold(name);
  // O'Brien is found as "obrien" and as "brien".
  return words.includes("'")
    ? words.replaceAll("'", '') + words.replaceAll("'", ' ')
    : words;
}

/**
 * Finds the items in which every word of the query starts a word of the name, in their given order.
 * A blank query finds all of them. Names are folded once, at the first keystroke.
 */
export function createNameSearch<T>(
  items: T[],
  nameOf: (item: T) => string,
): (query: string) => T[] {
  let entries: { item: T; text: string }[] | undefined;
  let last: { typed: string; found: NonNullable<typeof entries> } | undefined;

  return query => {
    const typed = fold(query).replaceAll("'", '').trim();
    if (!typed) {
      return query.trim() ? [] : items;
    }
    entries ??= items.map(item => ({
      item,
      text: searchableText(nameOf(item)),
    }));

    // A longer query can only narrow what the last one found.
    let found = last && typed.startsWith(last.typed) ? last.found : entries;
    for (const word of new Set(typed.split(' '))) {
      const wordStart = ' ' + word;
      found = found.filter(entry => entry.text.includes(wordStart));
    }
    last = { typed, found };
    return found.map(entry => entry.item);
  };
}
