import { fold } from './fold';

/** Compares folded names, because on Hermes `localeCompare` calls into Java for every pair. */
export function sortByName<T>(items: T[], nameOf: (item: T) => string): T[] {
  return items
    .map(item => ({ item, key: fold(nameOf(item)).trim() }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
