import { screen, waitFor } from '@testing-library/react-native';
import decodeQrCode from 'jsqr';
import { Linking, Platform } from 'react-native';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { renderApp, restartApp } from '../helpers/renderApp';
import { openTab, pressButton, selectPlantRows } from '../helpers/userActions';

const PIXELS_PER_MODULE = 6;

// The differing ids are those of a plant that was imported on a new phone.
const lithops = createPlantFixture({
  name: 'Lithops lesliei',
  accessionNumber: '007',
  fieldNumber: 'C 036',
  originalPlantId: '0b9a4f0e-6c1d-4c59-9a57-3f1f1f6f2a11',
});

const deadAloe = createPlantFixture({ name: 'Aloe vera', status: 'dead' });
const givenAwayAgave = createPlantFixture({ name: 'Agave parryi', status: 'given_away' });

afterEach(() => {
  Platform.OS = 'ios';
});

async function openLabelScreen(plants = [lithops]) {
  await selectPlantRows(...plants.map(({ name }) => name));
  await pressButton('More actions');
  await pressButton('Print labels');
}

async function printLabels(plants = [lithops]) {
  const { printer } = (await renderApp({ plants })).services;
  await openLabelScreen(plants);
  await pressButton('Print');
  await waitFor(() => expect(printer.printedDocuments).toHaveLength(1));
  return printer.printedDocuments[0].html;
}

/** Rasterises the rectangles of the first SVG in `html`, and decodes the image. */
function decodeFirstCode(html) {
  const size = Number(/viewBox="0 0 (\d+)/.exec(html)[1]) * PIXELS_PER_MODULE;
  const pixels = new Uint8ClampedArray(size * size * 4).fill(255);
  for (const match of html.matchAll(/M(\d+) (\d+)h(\d+)/g)) {
    const [left, top, width] = match.slice(1).map((value) => value * PIXELS_PER_MODULE);
    for (let y = top; y < top + PIXELS_PER_MODULE; y += 1) {
      pixels.fill(0, (y * size + left) * 4, (y * size + left + width) * 4);
    }
  }
  return decodeQrCode(pixels, size, size).data;
}

it('prints the botanical name with both numbers', async () => {
  expect(await printLabels()).toMatch(/<i>Lithops lesliei<\/i>.*No\. 007 · C 036/s);
});

it('prints a QR code of the link to originalPlantId', async () => {
  expect(decodeFirstCode(await printLabels())).toBe(`areole://plant/${lithops.originalPlantId}`);
});

it('omits former plants from a mixed selection, and shows their count', async () => {
  const html = await printLabels([lithops, deadAloe, givenAwayAgave]);

  expect(html.match(/Lithops|Aloe|Agave/g)).toEqual(['Lithops']);
  expect(screen.getByText(/^2 plants get no label/)).toBeOnTheScreen();
});

it('prints a selection of only former plants', async () => {
  const html = await printLabels([deadAloe, givenAwayAgave]);

  expect(html.match(/Aloe|Agave/g).sort()).toEqual(['Agave', 'Aloe']);
});

it('shares a PDF with the label size and paper size chosen before a restart', async () => {
  const app = await renderApp({ plants: [lithops] });
  await openLabelScreen();
  await openTab('Stake');
  await openTab('Letter');
  await screen.findByRole('button', { name: 'Letter', selected: true });

  await restartApp(app);
  await openLabelScreen();
  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(app.services.printer.sharedDocuments).toMatchObject([
      { pageWidth: 612, pageHeight: 792, html: expect.stringContaining('height: 42.5pt') },
    ]),
  );
});

it('names Google Lens on Android', async () => {
  await renderApp({ plants: [lithops] });
  await selectPlantRows('Lithops lesliei');
  await pressButton('More actions');
  Platform.OS = 'android';

  await pressButton('Print labels');

  expect(await screen.findByText(/Google Lens/)).toBeOnTheScreen();
});

it('opens the plant from its link', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(`areole://plant/${lithops.originalPlantId}`);

  await renderApp({ plants: [lithops] });

  expect(await screen.findByRole('heading', { name: 'Lithops lesliei' })).toBeOnTheScreen();
});

it('explains a link with an unknown id', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('areole://plant/unknown');

  await renderApp({ plants: [lithops] });

  expect(await screen.findByText('No plant has this label')).toBeOnTheScreen();
});
