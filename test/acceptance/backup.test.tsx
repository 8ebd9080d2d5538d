import { appendFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { toFilePath } from '../fakes/NodeFileStore';
import { createWishlistItemFixture } from '../fixtures/recordFixtures';
import { waitForTextRemoval } from '../helpers/appAssertions';
import { createBackup, openExportScreen, renderAppWithPhotos } from '../helpers/archiveActions';
import { renderApp, restartApp } from '../helpers/renderApp';
import { createRowPattern, pressButton, returnToForeground } from '../helpers/userActions';

async function readLastBackupText() {
  await pressButton('Back');
  return (await screen.findByText(/^(No|Last) backup/)).props.children;
}

describe('exporting', () => {
  it('states the size first', async () => {
    await renderAppWithPhotos();

    await openExportScreen();

    expect(await screen.findByText(/^About [\d.]+ kB$/)).toBeOnTheScreen();
  });

  it('opens the share sheet once with ledger-YYYYMMDD.zip', async () => {
    const { services } = await renderAppWithPhotos();

    await createBackup();

    await screen.findByText('Did you save the file?');
    expect(services.sharing.sharedUris).toEqual([expect.stringMatching(/\/ledger-20270710\.zip$/)]);
  });

  it('reports a missing photo file', async () => {
    const { fileStore } = (await renderAppWithPhotos()).services;
    const [fileName] = await fileStore.listFileNames('photos');
    await fileStore.deleteFile(fileStore.getFileUri('photos', fileName));

    await createBackup();

    expect(await screen.findByText('1 photo is not in the file')).toBeOnTheScreen();
  });

  it('reports a photo file that has changed', async () => {
    const { fileStore } = (await renderAppWithPhotos()).services;
    const [fileName] = await fileStore.listFileNames('photos');
    appendFileSync(toFilePath(fileStore.getFileUri('photos', fileName)), 'x');

    await createBackup();

    expect(await screen.findByText('1 photo is damaged on this phone')).toBeOnTheScreen();
  });

  it('offers an export without photos when free disk space is insufficient', async () => {
    const { services } = await renderAppWithPhotos();
    services.fileStore.availableByteCount = 3000;
    await openExportScreen();
    await screen.findByText('Not enough space');

    await pressButton('Export without photos');

    expect(await screen.findByText('This is not a full backup')).toBeOnTheScreen();
  });

  it('offers an export without photos after a storageFull error', async () => {
    const { fileStore } = (await renderAppWithPhotos()).services;
    await openExportScreen();
    await screen.findByText('Create backup');
    fileStore.failingWriteIndex = fileStore.writeCount + 5;

    await pressButton('Create backup');

    expect(await screen.findByRole('button', { name: 'Export without photos' })).toBeOnTheScreen();
  });
});

describe('the date of the last backup', () => {
  it('is not set by the share sheet alone', async () => {
    await renderAppWithPhotos();
    await createBackup();
    await screen.findByText('Did you save the file?');

    expect(await readLastBackupText()).toBe('No backup yet');
  });

  it.each(['Yes, it’s saved', 'Save to a folder'])('is set by "%s"', async (buttonName) => {
    await renderAppWithPhotos();
    await createBackup();

    await pressButton(buttonName);

    await screen.findByText('Backup saved');
    expect(await readLastBackupText()).toBe('Last backup today');
  });

  it.each(['cancelled', 'failed'])(
    'is not set by a %s copy to a directory',
    async (saveOutcome) => {
      const { services } = await renderAppWithPhotos();
      services.sharing.saveOutcome = saveOutcome;
      await createBackup();

      await pressButton('Save to a folder');

      expect(await readLastBackupText()).toBe('No backup yet');
    },
  );
});

describe('the backup prompt', () => {
  const OVERDUE_SEED = { settings: { firstUnexportedChangeAt: '2027-06-10T10:00:00.000Z' } };

  async function queryPrompt() {
    await screen.findByRole('button', { name: createRowPattern('Plant 1') });
    return screen.queryByText('Time for a backup');
  }

  it('is absent after 29 days with unexported changes', async () => {
    await renderAppWithPhotos({
      settings: { firstUnexportedChangeAt: '2027-06-11T10:00:00.000Z' },
    });

    expect(await queryPrompt()).toBeNull();
  });

  it('appears after 30 days with unexported changes', async () => {
    await renderAppWithPhotos(OVERDUE_SEED);

    expect(await queryPrompt()).toBeOnTheScreen();
  });

  it('stays dismissed after a restart', async () => {
    const app = await renderAppWithPhotos(OVERDUE_SEED);
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());

    await restartApp(app);

    expect(await queryPrompt()).toBeNull();
  });

  it('returns 30 days after a dismissal', async () => {
    const { services } = await renderAppWithPhotos(OVERDUE_SEED);
    await pressButton('Dismiss');
    await waitForTextRemoval('Time for a backup');

    services.clock.now = new Date('2027-08-09T10:00:00Z');
    await returnToForeground();

    expect(await screen.findByText('Time for a backup')).toBeOnTheScreen();
  });

  it('disappears after a backup', async () => {
    await renderAppWithPhotos(OVERDUE_SEED);

    await pressButton('Back up now');
    await pressButton('Create backup');
    await pressButton('Save to a folder');
    await pressButton('Done');

    expect(await queryPrompt()).toBeNull();
  });
});

it('prompts for a backup of a collection that has only a wish', async () => {
  await renderApp({
    wishlistItems: [createWishlistItemFixture()],
    settings: { firstUnexportedChangeAt: '2027-05-01T10:00:00.000Z' },
  });

  await pressButton('Back up now');

  expect(await screen.findByLabelText('1 wish')).toBeOnTheScreen();
});
