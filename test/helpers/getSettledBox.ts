import { expect, type Locator } from '@playwright/test';

const SAMPLE_INTERVAL_MS = 150;

/** Returns the element's bounding box, in whole pixels, once it is on the screen and at rest. */
export async function getSettledBox(locator: Locator) {
  await expect(locator).toBeInViewport();
  let box;
  await expect(async () => {
    const previousBox = box;
    box = await locator.evaluate(async (element) => {
      await new Promise(requestAnimationFrame);
      const { x, y, width, height } = element.getBoundingClientRect();
      return [x, y, width, height];
    });
    expect(box).toEqual(previousBox);
  }).toPass({ intervals: [SAMPLE_INTERVAL_MS] });
  const [x, y, width, height] = box.map(Math.round);
  return { x, y, width, height };
}
