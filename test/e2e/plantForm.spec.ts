import { expect } from '@playwright/test';
import { test } from '../helpers/browserTest';
import { getSettledBox } from '../helpers/getSettledBox';

const FAIR_PLANT_NAMES = [
  'Aeonium tabuliforme',
  'Agave titanota',
  'Astrophytum asterias',
  'Conophytum bilobum',
  'Copiapoa cinerea',
  'Echeveria laui',
  'Haworthia truncata',
  'Mammillaria plumosa',
];

const findControl = (page, role, name) => page.getByRole(role, { name, exact: true });

function listControlBounds(page) {
  const controls = [
    findControl(page, 'textbox', 'Variety'),
    findControl(page, 'radio', 'Market'),
    findControl(page, 'textbox', 'Price'),
    findControl(page, 'button', 'Save'),
  ];
  return Promise.all(controls.map(getSettledBox));
}

test.use({ viewport: { width: 390, height: 844 } });

test('eight plants from one fair, with price and schedule, take at most 35 taps', async ({
  page,
}) => {
  let tapCount = 0;
  async function tapControl(role, name) {
    tapCount += 1;
    await findControl(page, role, name).click();
  }
  await page.goto('/?scenario=empty');

  await tapControl('button', 'Add plant');
  for (const name of FAIR_PLANT_NAMES) {
    await expect(findControl(page, 'textbox', 'Name')).toBeFocused();
    await page.keyboard.insertText(name);
    if (name === FAIR_PLANT_NAMES[0]) {
      await tapControl('radio', 'Market');
      await tapControl('checkbox', 'Today');
    }
    await tapControl('textbox', 'Price');
    await page.keyboard.insertText('6.50');
    await tapControl('button', 'Use');
    await tapControl('button', name === FAIR_PLANT_NAMES.at(-1) ? 'Save' : 'Save and add another');
  }

  expect(tapCount).toBeLessThanOrEqual(35);
  for (const name of FAIR_PLANT_NAMES) {
    await findControl(page, 'button', 'Back').click();
    await findControl(page, 'button', new RegExp(`^${name}`))
      .first()
      .click();
    await findControl(page, 'button', 'Edit plant').click();
    await expect(findControl(page, 'radio', 'Market')).toBeChecked();
    await expect(findControl(page, 'checkbox', 'Today')).toBeChecked();
    await expect(findControl(page, 'textbox', 'Price')).toHaveValue('6.50');
    await expect(findControl(page, 'button', 'Watering')).toContainText('days');
    await findControl(page, 'button', 'Cancel').click();
  }
});

test('a new plant with an offer and a duplicate fits between the safe areas', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.goto('/?scenario=demo');
  await findControl(page, 'button', 'New plant').click();

  await findControl(page, 'textbox', 'Name').fill('Lithops lesliei');
  await findControl(page, 'textbox', 'Price').click();

  await expect(findControl(page, 'button', 'Use')).toBeInViewport({ ratio: 1 });
  await expect(findControl(page, 'button', 'More details')).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Possible duplicates')).toBeInViewport({ ratio: 1 });
});

test('name suggestions and possible duplicates move no control', async ({ page }) => {
  await page.goto('/?scenario=demo');
  await findControl(page, 'button', 'New plant').click();
  const expectedBounds = await listControlBounds(page);

  await findControl(page, 'textbox', 'Name').fill('Lithops l');
  await findControl(page, 'button', 'Lithops lesliei').click();

  await expect(page.getByText('Possible duplicates')).toBeVisible();
  expect(await listControlBounds(page)).toEqual(expectedBounds);
});

test('a new plant is not its own possible duplicate while it is saved', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await findControl(page, 'button', 'Add plant').click();
  await findControl(page, 'textbox', 'Name').fill('Lithops lesliei');
  const shownTexts = await page.evaluateHandle(() => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(document.body.textContent));
    observer.observe(document.body, { childList: true, subtree: true });
    return texts;
  });

  await findControl(page, 'button', 'Save').click();
  await findControl(page, 'button', 'Edit plant').waitFor();

  expect((await shownTexts.jsonValue()).join()).not.toContain('Possible duplicates');
});

test('a rejected Save scrolls to the invalid field', async ({ page }) => {
  await page.goto('/?scenario=empty');
  await findControl(page, 'button', 'Add plant').click();
  await findControl(page, 'button', 'More details').click();
  await findControl(page, 'textbox', 'Name').focus();
  await findControl(page, 'textbox', 'Locality').scrollIntoViewIfNeeded();

  // Like a tap on a phone, the event leaves the focus on the name.
  await findControl(page, 'button', 'Save').dispatchEvent('click');

  await expect(page.getByText('Enter a name.')).toBeInViewport();
});

test('the return key moves the focus from the name through the variety to the price', async ({
  page,
}) => {
  await page.goto('/?scenario=empty');
  await findControl(page, 'button', 'Add plant').click();

  await findControl(page, 'textbox', 'Name').press('Enter');
  await expect(findControl(page, 'textbox', 'Variety')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(findControl(page, 'textbox', 'Price')).toBeFocused();
});
