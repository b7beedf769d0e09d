import {
  asked,
  button,
  enterPin,
  heading,
  labels,
  pass,
  press,
  startLocked,
  swipe,
  type,
} from '../support/phone';

const typeQuery = query => type('People, apps and the web', query);

async function openSearch(changes, replace) {
  const phone = await startLocked(changes, replace);
  await press('Search');
  return phone;
}

test('quick typing asks for suggestions once', async () => {
  const phone = await openSearch();
  for (const query of ['t', 'te', 'tea']) {
    await typeQuery(query);
    await pass(100);
  }
  await pass(1000);
  expect(asked(phone, /suggest/)).toEqual(['Fetch suggest tea']);
});

test.each([
  ['offline', { airplaneMode: true }],
  ['failing', { sourceModes: { suggest: 'failing' } }],
  ['slow', { sourceModes: { suggest: 'slow' } }],
])('with the web %s, local results show alone', async (_, changes) => {
  await openSearch(changes);
  await typeQuery('atl');
  await pass(1000);
  expect(button('Open Atlas')).toBeOnTheScreen();
  expect(heading('Web')).toBeNull();
});

test('a reply that a newer query has overtaken is dropped', async () => {
  const suggest = query =>
    new Promise(resolve =>
      setTimeout(resolve, query === 't' ? 2000 : 0, [`${query}!`]),
    );
  await openSearch({}, ({ sources }) => ({
    sources: { ...sources, suggest: { suggest } },
  }));
  await typeQuery('t');
  await pass(300);
  await typeQuery('tea');
  await pass(3000);
  expect(labels('button', /^Search the web/)).toEqual([
    'Search the web for tea!',
  ]);
});

test('a suggestion opens its results after unlock', async () => {
  const phone = await openSearch();
  await typeQuery('tea');
  await pass(250);
  await press('Search the web for tea near me');
  await enterPin();
  expect(asked(phone, /^Load/)).toEqual([
    'Load https://search.example/?q=tea%20near%20me',
  ]);
});

test('nothing typed in the People panel leaves the phone', async () => {
  const phone = await startLocked();
  await swipe('right');
  await type('Search people', 'amara');
  await pass(1000);
  expect(button('Call Amara Okafor')).toBeOnTheScreen();
  expect(asked(phone, /amara/)).toEqual([]);
});
