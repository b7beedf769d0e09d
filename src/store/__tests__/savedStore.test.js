import { number, object } from 'yup';
import { createSavedStore } from '../savedStore';

function open(text) {
  const disk = new Map([['counter', text]]);
  const store = createSavedStore(disk, {
    key: 'counter',
    schema: object({ count: number().required() }),
    initial: { count: 0 },
  });
  return { disk, store };
}

test('saved data is there at once', () => {
  expect(open('{"state":{"count":3},"version":1}').store.getState()).toEqual({
    count: 3,
  });
});

test('a change is saved with the format version', () => {
  const { disk, store } = open(undefined);
  store.setState({ count: 1 });
  expect(JSON.parse(disk.get('counter'))).toEqual({
    state: { count: 1 },
    version: 1,
  });
});

test.each([
  ['cut off', '{"state":{"cou'],
  ['of the wrong shape', '{"state":{"count":"3"},"version":1}'],
  ['without its state', '{"version":1}'],
  ['from a later release', '{"state":{"count":3},"version":2}'],
])('data that is %s falls back, and is set aside', (_, text) => {
  const { disk, store } = open(text);
  expect(store.getState()).toEqual({ count: 0 });
  store.setState({ count: 1 });
  expect(disk.get('counter.damaged')).toBe(text);
});
