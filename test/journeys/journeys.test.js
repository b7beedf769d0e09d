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

async function choosePin() {
  await user.press('PIN', 'Continue without one');
  await user.press(...SAMPLE_PIN, 'Continue', ...SAMPLE_PIN, 'Continue');
}

test('from first run to unlock', async () => {
  await reachUnlockMethods();
  await choosePin();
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

async function addTwoPeopleAndOpenThePanel() {
  await user.press('Get started', 'Allow', 'Grant', 'Continue', 'Skip');
  await user.press('Allow', 'Grant', 'Continue', 'Skip');
  await user.press('Allow', 'Grant', 'Continue', 'Skip', 'Skip');
  await choosePin();
  await user.press('People', 'Add people');
  await user.find('checkbox', 'Ana Silva').click();
  await user.find('radio', 'Mobile').click();
  await user.find('checkbox', 'Dad').click();
  await user.control('Home', 'Power', 'Power');
  await user.swipe(160, 0);
}

test('add two people, call one, and chat with the other through the PIN', async () => {
  await addTwoPeopleAndOpenThePanel();

  await user.press('Call Dad', 'End', 'Chat with Ana Silva', ...SAMPLE_PIN);

  await user.sees('https://wa.me/12025550143 in com.whatsapp');
  expect((await user.requests()).slice(1)).toEqual([
    'Unlock',
    'Call +12025550111',
  ]);
});

test('a swipe that starts on a call button closes the panel and calls nobody', async () => {
  await addTwoPeopleAndOpenThePanel();

  await user.swipe(-160, 0, user.find('button', 'Call Dad'));

  await user.find('button', 'Unlock').waitFor();
  expect(await user.requests()).toEqual([]);
});
