import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { screen, waitFor, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { toFilePath } from '../fakes/NodeFileStore';
import { createPlantFixture } from '../fixtures/recordFixtures';
import { waitForRows } from '../helpers/appAssertions';
import { createPhotoContext } from '../helpers/createPhotoContext';
import { completePhotoLoad, findAlignedPhotos, layOutStage } from '../helpers/photoActions';
import { launchApp } from '../helpers/renderApp';
import {
  chooseOption,
  enterText,
  openPlant,
  openTab,
  pressButton,
  setSwitch,
} from '../helpers/userActions';

const SCALES_SQL = "SELECT json_extract(alignment, '$.scale') FROM photos ORDER BY taken_at";
const FAILING_UPDATE_SQL =
  "CREATE TRIGGER failure BEFORE UPDATE ON photos BEGIN SELECT RAISE(ABORT, 'injected'); END";
const agave = createPlantFixture({ name: 'Agave', location: 'Balcony', priceAmount: 1250 });

async function openAgave() {
  const context = await createPhotoContext(['2027-07-03', '2026-05-02', '2025-03-01'], agave);
  await context.database.close();
  const app = await launchApp(context);
  await openPlant('Agave');
  return app;
}

async function openComparison() {
  const app = await openAgave();
  await pressButton('Compare');
  return app;
}

async function openShareScreen() {
  await pressButton('Share');
  await layOutStage('share-stage');
}

async function waitForSharedPath({ services: { sharing } }) {
  await waitFor(() => expect(sharing.sharedUris).toHaveLength(1));
  return toFilePath(sharing.sharedUris[0]);
}

describe('Compare', () => {
  it('selects the tapped photo, and moves the other selection past it', async () => {
    await openComparison();
    await chooseOption(/^Newer.*2026/);

    await chooseOption(/^Older.*2026/);

    expect(screen.getByRole('radio', { name: /^Older.*2026/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Newer.*2027/ })).toBeChecked();
  });

  it('shows the saved alignment of either photo side by side', async () => {
    await openComparison();
    await pressButton('Align');
    await pressButton('Make larger');
    await openTab('Newer');
    await pressButton('Make smaller');

    await pressButton('Save');

    await openTab('Side by side');
    await layOutStage('compare-stage');
    const [olderWidth, newerWidth] = (await findAlignedPhotos(2)).map(
      ({ props }) => StyleSheet.flatten(props.style).width,
    );
    expect(olderWidth / newerWidth).toBeCloseTo(1.05 ** 2);
  });

  it('shows a failed save, and keeps the alignment for another attempt', async () => {
    const app = await openComparison();
    await app.executeSql(FAILING_UPDATE_SQL);
    await pressButton('Align');
    await pressButton('Make larger');
    await pressButton('Save');
    await screen.findByText('That did not work. Please try again.');
    await app.executeSql('DROP TRIGGER failure');

    await pressButton('Save');

    await waitForRows(app, SCALES_SQL, [[1.05], [null], [null]]);
  });

  it('plays on to the next date once a photo has loaded', async () => {
    await openComparison();
    await openTab('Play');
    await layOutStage('compare-stage');

    await completePhotoLoad((await findAlignedPhotos(1))[0]);

    expect(
      await screen.findByRole('adjustable', { value: { text: '2 May 2026' } }),
    ).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('shows a saved caption', async () => {
    await openAgave();
    await pressButton('Cover photo');
    await pressButton('Add a caption');
    await enterText('Caption', 'First pup');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Edit caption/ })).toHaveTextContent(
      /First pup/,
    );
  });

  it('shares the plain photo', async () => {
    const app = await openAgave();
    await pressButton('Cover photo');
    await pressButton('Share');

    await pressButton('Share the photo only');

    expect(path.basename(await waitForSharedPath(app))).toBe('agave_2027-07-03.jpg');
  });
});

describe('a shared comparison', () => {
  it('has the size of the chosen format', async () => {
    const app = await openComparison();
    await openShareScreen();
    await openTab('Story');
    await screen.findByRole('button', { name: 'Story', selected: true });
    for (const photo of await findAlignedPhotos(2)) await completePhotoLoad(photo);

    await pressButton('Share image');

    expect(readFileSync(await waitForSharedPath(app), 'utf8')).toBe('1080x1920');
  });

  it('cannot be captured while one of its photos is loading', async () => {
    await openComparison();
    await openShareScreen();

    await completePhotoLoad((await findAlignedPhotos(2))[0]);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  it('holds only the name, the time span and the dates when the mark is off', async () => {
    await openComparison();
    await openShareScreen();

    await setSwitch('Areole mark', false);

    await screen.findByRole('switch', { checked: false });
    const texts = within(screen.getByTestId('share-card')).getAllByText(/./);
    expect(texts.map(({ children }) => children.join(''))).toEqual([
      'Agave',
      '2 years, 4 months apart',
      '1 Mar 2025',
      '3 Jul 2027',
    ]);
  });

  it('is refused when the file of a photo is missing', async () => {
    const app = await openAgave();
    rmSync(path.join(app.services.fileStore.rootDirectory, 'photos'), { recursive: true });
    await pressButton('Compare');

    await openShareScreen();

    expect(await screen.findByText('A photo cannot be opened')).toBeOnTheScreen();
  });
});
