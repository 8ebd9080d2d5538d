import { expect } from '@playwright/test';
import fc from 'fast-check';
import { test } from '../helpers/browserTest';

// Example: RANDOM_INPUT_SEEDS=7,8,9 npm run test:e2e -- randomInput
const SEEDS = (process.env.RANDOM_INPUT_SEEDS ?? '1,2').split(',').map(Number);
const ACTION_COUNT = 150;
const KEY_DELAY_MS = 40;
const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"]';
const TEXTS = ['haw', 'E. lola', '12', '-1', '6,50', '.', ' ', `'"<%_\\`, '白鯨🌵'];

const actionArbitrary = fc.record({
  type: fc.constantFrom('tap', 'tap', 'tap', 'doubleTap', 'doubleTap', 'type', 'scroll'),
  targetIndex: fc.nat(999),
  text: fc.constantFrom(...TEXTS),
  backspaceCount: fc.nat(8),
  scrollDistance: fc.integer({ min: -600, max: 600 }),
});

/** Returns the centres of the elements that match `selector` and that nothing covers. */
function listTargetPoints(page, selector) {
  return page.locator(selector).evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const point = [left + width / 2, top + height / 2];
      return element.contains(document.elementFromPoint(...point)) ? [point] : [];
    }),
  );
}

async function performAction(page, { type, targetIndex, text, backspaceCount, scrollDistance }) {
  const points = await listTargetPoints(
    page,
    type === 'type' ? 'input, textarea' : CONTROL_SELECTOR,
  );
  if (points.length === 0) return;
  const [x, y] = points[targetIndex % points.length];
  if (type === 'scroll') {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, scrollDistance);
    return;
  }
  await page.mouse.click(x, y, { clickCount: type === 'doubleTap' ? 2 : 1, delay: KEY_DELAY_MS });
  if (type === 'type') {
    await page.keyboard.type(text, { delay: KEY_DELAY_MS });
    for (let keyIndex = 0; keyIndex < backspaceCount; keyIndex += 1) {
      await page.keyboard.press('Backspace', { delay: KEY_DELAY_MS });
    }
  }
}

for (const seed of SEEDS) {
  test(`random taps, double taps and typing cause no error (seed ${seed})`, async ({ page }) => {
    await page.goto('/?scenario=demo');
    await page.getByRole('searchbox').waitFor();

    for (const action of fc.sample(actionArbitrary, {
      seed,
      numRuns: ACTION_COUNT,
      unbiased: true,
    })) {
      await test.step(JSON.stringify(action), () => performAction(page, action));
    }

    await expect.poll(() => listTargetPoints(page, CONTROL_SELECTOR)).not.toEqual([]);
  });
}
