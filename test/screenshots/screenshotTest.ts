import { expect, type Page } from '@playwright/test';
import type { Language } from '../../src/constants/languages';
import { createI18n } from '../../src/utils/localization/createI18n';
import { test } from '../helpers/browserTest';
import { clickWhenEnabled } from '../helpers/clickWhenEnabled';
import { listLayoutFaults } from '../helpers/listLayoutFaults';

// Example: SCREENSHOT_VARIANTS=light-320x2-de,dark-390-ja npm run screenshots
// `320x2` is a width of 320 pt with a text scale of 2.
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'light-390-en,dark-390-en').split(',');

/** Lets sheet animations end and images decode. */
const ANIMATION_DELAY_MS = 900;

/** On a slow machine an animation can outlast the delay, and clip text until it ends. */
const expectSettled = expect.configure({ soft: true, timeout: 2000 });

function createDriver(page: Page, variant: string, language: Language, textScale: string) {
  const { t } = createI18n(language);
  const findByRole = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).first();
  return {
    page,
    t,
    findByRole,
    /** `query` holds dev options, such as `scenario=empty&billing=slow`. */
    async openApp(query = 'scenario=demo', path = '/') {
      await page.goto(`${path}?${query}&textScale=${textScale}`);
      await page.getByRole('heading').first().waitFor({ timeout: 180_000 });
    },
    pressButton: (name: string | RegExp) => clickWhenEnabled(findByRole('button', name)),
    /** Waits until the form has closed, which can take longer than `ANIMATION_DELAY_MS`. */
    async saveForm() {
      const saveButton = findByRole('button', t('common.save'));
      await saveButton.click();
      await saveButton.waitFor({ state: 'hidden' });
    },
    openTab: (name: string) => findByRole('tab', name).click(),
    async scrollBy(distance: number) {
      await page.mouse.move(6, 400);
      await page.mouse.wheel(0, distance);
    },
    /** A list mounts a row only near the viewport. */
    async scrollToButton(name: string | RegExp) {
      const button = findByRole('button', name);
      await page.mouse.move(6, 400);
      await expect(async () => {
        if ((await button.count()) === 0) await page.mouse.wheel(0, 400);
        expect(await button.count()).toBe(1);
      }).toPass({ intervals: [100], timeout: 30_000 });
      await button.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    },
    /** Also fails on a layout fault. `overlongText` matches input that is meant not to fit. */
    async captureScreen(name: string, { overlongText }: { overlongText?: RegExp } = {}) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: `artifacts/screenshots/${variant}/${name}.png` });
      const listFaults = async () =>
        [...new Set(await listLayoutFaults(page))].filter((fault) => !overlongText?.test(fault));
      await expectSettled.poll(listFaults, `layout faults in "${name}"`).toEqual([]);
    },
  };
}

export type ScreenDriver = ReturnType<typeof createDriver>;

/** Registers `captureScreens` once per variant of colour scheme, width, text scale and language. */
export function defineScreenshots(
  title: string,
  captureScreens: (driver: ScreenDriver) => Promise<void>,
) {
  for (const variant of VARIANTS) {
    const [colorScheme, size, ...languageSubtags] = variant.split('-');
    const [width, textScale = '1'] = size.split('x');
    const language = languageSubtags.join('-');
    test.describe(variant, () => {
      test.use({
        colorScheme,
        locale: language === 'en' ? 'en-GB' : language,
        viewport: { width: Number(width), height: width === '320' ? 640 : 844 },
      });
      test(title, ({ page }) => captureScreens(createDriver(page, variant, language, textScale)));
    });
  }
}
