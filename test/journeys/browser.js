import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    BROWSER_NAMES.map(name => join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) {
    throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  }
  return found;
}

export const launchBrowser = () =>
  chromium.launch({ executablePath: findChromium() });

export async function openPreview(browser, options = {}) {
  const page = await browser.newPage({
    viewport: { width: 1100, height: 800 },
    ...options,
  });
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  await page.goto(process.env.PREVIEW_URL, { timeout: 90000 });

  const phone = page.getByRole('main', { name: 'Phone' });
  const controls = page.getByRole('complementary', { name: 'Controls' });
  const find = (role, name) => phone.getByRole(role, { name, exact: true });

  const pressIn =
    area =>
    async (...names) => {
      for (const name of names) {
        await area.getByRole('button', { name, exact: true }).click();
      }
    };

  async function dotCentre(target) {
    await target.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await target.boundingBox();
    return [x + width / 2, y + height / 2];
  }

  async function dragThrough([first, ...rest], steps) {
    await page.mouse.move(...first);
    await page.mouse.down();
    for (const point of rest) {
      await page.mouse.move(...point, { steps });
    }
    await page.mouse.up();
  }

  return {
    page,
    phone,
    controls,
    errors,
    find,
    press: pressIn(phone),
    control: pressIn(controls),
    sees: name => find('heading', name).waitFor(),
    requests: () =>
      controls
        .getByRole('listitem')
        .filter({ hasNotText: 'Fetch' })
        .allTextContents(),
    async swipe(dx, dy, from = phone) {
      const [x, y] = await dotCentre(from);
      await dragThrough(
        [
          [x, y],
          [x + dx, y + dy],
        ],
        12,
      );
    },
    /** Jumps from dot to dot with no samples between, like a very fast finger. */
    async draw(...dots) {
      const points = [];
      for (const dot of dots) {
        points.push(await dotCentre(find('button', `Dot ${dot}`)));
      }
      await dragThrough(points, 1);
    },
  };
}
