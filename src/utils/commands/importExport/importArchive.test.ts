import {
  exportToBytes,
  importFromBytes,
  readSnapshot,
} from '../../../../test/fixtures/archiveFixtures';
import {
  createPlantFixture,
  createPlantFixtures,
  seedCollection,
} from '../../../../test/fixtures/recordFixtures';
import {
  createArchive,
  createJpegBytes,
  readArchiveFixture,
} from '../../../../test/fixtures/zipFixtures';
import { createTestContext } from '../../../../test/helpers/createTestContext';
import { deletePlant } from '../plants/deletePlant';

async function createCollection(plants) {
  const context = await createTestContext();
  await seedCollection(context.database, { plants });
  return context;
}

describe('plants that are already present', () => {
  it('gives a second copy its own identity', async () => {
    const context = await createCollection(createPlantFixtures(1));

    const [copy] = (await importFromBytes(context, await exportToBytes(context))).plants;

    expect(copy.originalPlantId).toBe(copy.id);
  });

  it('skips them with their logs and photos in mode onlyNew', async () => {
    const context = await createTestContext();
    await importFromBytes(context, readArchiveFixture('format-1.zip'));

    const { skippedRecords } = await importFromBytes(context, readArchiveFixture('format-1.zip'), {
      mode: 'onlyNew',
    });

    expect(skippedRecords.map(({ reason }) => reason)).toEqual([
      ...Array(4).fill('plantAlreadyPresent'),
      ...Array(3).fill('photoPlantSkipped'),
      ...Array(6).fill('logPlantSkipped'),
    ]);
  });

  it('recognises a plant by its UUID when the archive has no originalPlantId column', async () => {
    const plant = createPlantFixture();
    const archive = createArchive({ 'plants.csv': `id,name\n${plant.id},Aloe` });

    const { plants } = await importFromBytes(await createCollection([plant]), archive, {
      mode: 'onlyNew',
    });

    expect(plants).toEqual([]);
  });

  it('does not match plants of different archives by a row number in the id column', async () => {
    const context = await createTestContext();
    await importFromBytes(context, createArchive({ 'plants.csv': 'id,name\n1,Aloe' }));

    const { plants } = await importFromBytes(
      context,
      createArchive({ 'plants.csv': 'id,name\n1,Agave' }),
      { mode: 'onlyNew' },
    );

    expect(plants).toMatchObject([{ name: 'Agave' }]);
  });
});

describe('unexported changes', () => {
  it.each([
    ['all', '2027-07-10T10:00:00.000Z'],
    ['onlyNew', null],
  ])(
    'importing a present plant in mode %s sets the first one to %s',
    async (mode, expectedTime) => {
      const context = await createCollection(createPlantFixtures(1));

      await importFromBytes(context, await exportToBytes(context), { mode });

      expect((await readSnapshot(context)).settings.firstUnexportedChangeAt).toBe(expectedTime);
    },
  );
});

describe('lineage', () => {
  const CHILD_FIRST_ARCHIVE = createArchive({
    'plants.csv': 'id,name,parentPlantId\na,Child,b\nb,Parent,',
  });

  it('links a child to a parent that follows it in the file', async () => {
    const [child, parent] = (await importFromBytes(await createTestContext(), CHILD_FIRST_ARCHIVE))
      .plants;

    expect(child.parentPlantId).toBe(parent.id);
  });

  it('links a new child to the parent that is already present', async () => {
    const context = await createTestContext();
    const [parent, child] = (await importFromBytes(context, readArchiveFixture('format-1.zip')))
      .plants;
    await deletePlant(context, child.id);

    const { plants } = await importFromBytes(context, readArchiveFixture('format-1.zip'), {
      mode: 'onlyNew',
    });

    expect(plants).toMatchObject([{ variety: child.variety, parentPlantId: parent.id }]);
  });

  it('detaches a child whose parent is over the limit', async () => {
    const { plants } = await importFromBytes(
      await createCollection(createPlantFixtures(9)),
      CHILD_FIRST_ARCHIVE,
    );

    expect(plants).toMatchObject([{ name: 'Child', parentPlantId: null }]);
  });

  it('counts the children whose parent is skipped', async () => {
    const result = await importFromBytes(
      await createCollection(createPlantFixtures(9)),
      CHILD_FIRST_ARCHIVE,
    );

    expect(result.unlinkedPlantCount).toBe(1);
  });

  it('links a present child to a parent that a later import adds', async () => {
    const context = await createCollection(createPlantFixtures(9));
    await importFromBytes(context, CHILD_FIRST_ARCHIVE);
    await seedCollection(context.database, { isUnlocked: true });

    await importFromBytes(context, CHILD_FIRST_ARCHIVE, { mode: 'onlyNew' });

    const [child, parent] = (await readSnapshot(context)).plants.slice(9);
    expect(child).toMatchObject({ name: 'Child', parentPlantId: parent.id });
  });

  it('keeps the parent that a present child already has', async () => {
    const parent = createPlantFixture();
    const child = createPlantFixture({ parentPlantId: parent.id });
    const context = await createCollection([parent, child]);
    const archive = createArchive({
      'plants.csv': `id,name,parentPlantId\n${child.id},Child,b\nb,Other,`,
    });

    await importFromBytes(context, archive, { mode: 'onlyNew' });

    expect((await readSnapshot(context)).plants[1].parentPlantId).toBe(parent.id);
  });

  it('does not link a present plant to its own descendant', async () => {
    const root = createPlantFixture();
    const child = createPlantFixture({ parentPlantId: root.id });
    const context = await createCollection([root, child]);
    const archive = createArchive({
      'plants.csv': `id,name,parentPlantId\n${root.id},Root,n\n${child.id},Child,\nn,New,${child.id}`,
    });

    await importFromBytes(context, archive, { mode: 'onlyNew' });

    const { plants } = await readSnapshot(context);
    expect(plants.map(({ parentPlantId }) => parentPlantId)).toEqual([null, root.id, child.id]);
  });

  it('removes one link of a cycle', async () => {
    const archive = createArchive({ 'plants.csv': 'id,name,parentPlantId\na,A,b\nb,B,a' });

    const { plants } = await importFromBytes(await createTestContext(), archive);

    expect(plants.map(({ parentPlantId }) => parentPlantId)).toEqual([plants[1].id, null]);
  });
});

describe('the free limit', () => {
  it('does not count a malformed row', async () => {
    const archive = createArchive({ 'plants.csv': 'id,name\na,\nb,Second\nc,Third' });

    const { plants } = await importFromBytes(
      await createCollection(createPlantFixtures(9)),
      archive,
    );

    expect(plants).toMatchObject([{ name: 'Second' }]);
  });

  it('stores no file for a photo of a plant over the limit', async () => {
    const context = await createCollection(createPlantFixtures(10));

    await importFromBytes(
      context,
      createArchive({ 'photos.csv': 'id,plantId\nf1,p1', 'photos/f1.jpg': createJpegBytes() }),
    );

    expect(await context.fileStore.listFileNames('photos')).toEqual([]);
  });

  it('adds the remaining plants in mode onlyNew after an upgrade', async () => {
    const context = await createCollection(createPlantFixtures(9));
    await importFromBytes(context, readArchiveFixture('format-1.zip'));
    await seedCollection(context.database, { isUnlocked: true });

    await importFromBytes(context, readArchiveFixture('format-1.zip'), { mode: 'onlyNew' });

    const { plants, careLogs, photos } = await readSnapshot(context);
    expect([plants.length, careLogs.length, photos.length]).toEqual([13, 6, 3]);
  });
});
