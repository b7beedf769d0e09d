import { shallow } from 'zustand/vanilla/shallow';

/** A number that grows whenever what `read` returns has changed. */
export function revisionOf(read: () => unknown[]): () => Promise<number> {
  let revision = 0;
  let last: unknown[] = [];
  return async () => {
    revision += shallow(last, read()) ? 0 : 1;
    last = read();
    return revision;
  };
}
