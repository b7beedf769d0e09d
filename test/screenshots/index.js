// Pictures every screen in two sizes and both themes, and checks each control’s label and size.
import { SAMPLE_PIN } from '../../dev/samples/onboardedPhone';
import { launchBrowser, openPreview } from '../journeys/browser';
import { tours } from './tours';

const SMALLEST_TARGET = 48;
const CONTROLS =
  'button, input, [role=switch], [role=radio], [role=checkbox], [role=tab], [role=link]';
const viewports = [
  { width: 360, height: 640 },
  { width: 412, height: 915 },
];

async function picture({ page, phone }, path) {
  await page.waitForTimeout(800);
  await phone.screenshot({ path });
  for (const control of await phone
    .locator(CONTROLS)
    .filter({ visible: true })
    .all()) {
    const label = await control.getAttribute('aria-label');
    const { width, height } = await control.boundingBox();
    if (!label || Math.min(width, height) < SMALLEST_TARGET) {
      console.error(`${path}: "${label}" is ${width}×${height}`);
      process.exitCode = 1;
    }
  }
}

async function act({ phone, controls }, step) {
  const [name, value] = step.replace('>', '').split('=');
  if (!step.startsWith('>')) {
    const target = phone
      .getByLabel(name, { exact: true })
      .filter({ visible: true })
      .last();
    await (value ? target.fill(value) : target.click());
  } else if (value) {
    await controls.getByRole('combobox', { name }).selectOption(value);
  } else {
    await controls.getByText(name, { exact: true }).first().click();
  }
}

async function walk(browser, viewport, colorScheme) {
  for (const [tour, steps] of Object.entries(tours(SAMPLE_PIN))) {
    const user = await openPreview(browser, { viewport, colorScheme });
    for (const [index, step] of steps.entries()) {
      const file = `${tour}-${String(index).padStart(2, '0')}-${step.slice(1)}.png`;
      await (step.startsWith('@')
        ? picture(
            user,
            `build/screenshots/${viewport.width}-${colorScheme}/${file}`,
          )
        : act(user, step));
    }
    await user.page.close();
  }
}

async function main() {
  const { default: startPreview } =
    await import('../journeys/startPreview.mjs');
  const server = await startPreview();
  const browser = await launchBrowser();
  try {
    await Promise.all(
      viewports.flatMap(viewport =>
        ['light', 'dark'].map(scheme => walk(browser, viewport, scheme)),
      ),
    );
  } finally {
    await browser.close();
    await server.close();
  }
}

main();
