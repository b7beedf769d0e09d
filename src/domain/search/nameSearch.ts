import { fold } from './fold';

interface Names<T> {
  items: T[];
  texts: string[];
}

function containing<T>(part: string, { items, texts }: Names<T>): Names<T> {
  const found: Names<T> = { items: [], texts: [] };
  texts.forEach((text, index) => {
    if (text.includes(part)) {
      found.items.push(items[index]);
      found.texts.push(text);
    }
  });
  return found;
}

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
  let everything: Names<T> | undefined;
  let last: { typed: string; found: Names<T> } | undefined;

  return query => {
    const typed = fold(query).replaceAll("'", '').trim();
    if (!typed) {
      return query.trim() ? [] : items;
    }
    everything ??= {
      items,
      texts: items.map(item => searchableText(nameOf(item))),
    };

    // A longer query can only narrow what the last one found.
    let found = last && typed.startsWith(last.typed) ? last.found : everything;
    for (const word of new Set(typed.split(' '))) {
      found = containing(' ' + word, found);
    }
    last = { typed, found };
    return found.items;
  };
}
