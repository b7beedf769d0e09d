import { SAMPLE_PIN } from '../../dev/samples/onboardedPhone';
import { launchBrowser, openPreview } from './browser';

let browser;
let user;

beforeAll(async () => {
  browser = await launchBrowser();
});
beforeEach(async () => {
  user = await openPreview(browser);
});
afterEach(async () => {
  await user.page.close();
  expect(user.errors).toEqual([]);
});
afterAll(() => browser.close());

async function reachUnlockMethods() {
  await user.press('Get started', 'Allow', 'Grant', 'Continue');
  await user.press(...Array(6).fill('Skip'));
}

test('from first run to unlock', async () => {
  await reachUnlockMethods();
  await user.press('PIN', 'Continue without one');
  await user.press(...SAMPLE_PIN, 'Continue', ...SAMPLE_PIN, 'Continue');
  await user.sees('Settings');

  await user.control('Home', 'Power', 'Power');
  await user.swipe(0, -200);
  await user.press(...SAMPLE_PIN);

  await user.sees('Home');
  expect(await user.requests()).toEqual(['Unlock']);
});

test('a pattern drawn fast is the same as one drawn dot by dot', async () => {
  await reachUnlockMethods();
  await user.press('Pattern', 'Continue without one');
  await user.draw(1, 2, 3, 6, 9);
  await user.sees('Confirm your pattern');
  await user.draw(1, 2, 3, 6, 9);
  await user.sees('Settings');

  await user.control('Home', 'Power', 'Power');
  await user.swipe(0, -200);
  await user.draw(1, 3, 9);

  await user.sees('Home');
  expect(await user.requests()).toEqual(['Unlock']);
});

test('the preview keeps its phone across a reload', async () => {
  await user.control('Sample phone');
  await user.page.reload();

  await user.press('Unlock', ...SAMPLE_PIN);

  await user.sees('Home');
  expect(await user.requests()).toContain('Unlock');
});
