import { test as base, expect } from '@playwright/test';
import { LANGUAGES } from '../../src/constants/languages';
import { createI18n } from '../../src/utils/localization/createI18n';
import { emulateClickTiming } from './emulateClickTiming';

const CRASH_TITLES = LANGUAGES.map((language) => createI18n(language).t('failure.crashTitle'));

/** Runs in the page. Turns the crash screen into a page error, however briefly it appears. */
function throwOnCrashScreen(crashTitles: string[]) {
  new MutationObserver(() => {
    const title = document.querySelector('h1')?.textContent;
    if (crashTitles.includes(title)) throw new Error(`The crash screen appeared: "${title}"`);
  }).observe(document, { childList: true, subtree: true });
}

/** Playwright's `test`, which also fails on a page error or the crash screen in any page. */
export const test = base.extend({
  isCrashExpected: [false, { option: true }],
  context: async ({ context, isCrashExpected }, runTest) => {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
    if (!isCrashExpected) await context.addInitScript(throwOnCrashScreen, CRASH_TITLES);
    await context.addInitScript(emulateClickTiming);
    await runTest(context);
    expect(pageErrors, 'page errors').toEqual([]);
  },
});
