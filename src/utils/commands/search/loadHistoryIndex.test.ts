import { createPickedPhotos } from '../../../../test/fixtures/photoFixtures';
import {
  createCareLogFixture,
  createPlantFixture,
  createPlantFixtures,
} from '../../../../test/fixtures/recordFixtures';
import { createSeededContext } from '../../../../test/helpers/createSeededContext';
import { TaskCancelledError } from '../../common/taskControl';
import { photos } from '../../database/schema';
import { addPhotos } from '../photos/addPhotos';
import { loadHistoryIndex } from './loadHistoryIndex';

const plant = createPlantFixture();

async function loadNotes(context) {
  return (await loadHistoryIndex(context)).get(plant.id).notes;
}

function createContext(logs) {
  const careLogs = logs.map((overrides) => createCareLogFixture(plant, overrides));
  return createSeededContext({ plants: [plant], careLogs });
}

it('returns a repeated note once, with the type and date of its latest log', async () => {
  const context = await createContext([
    { type: 'watering', date: '2027-01-01', note: 'Thrips' },
    { type: 'pesticide', date: '2027-03-01', note: 'Thrips' },
    { type: 'other', date: '2027-02-01', note: 'Thrips' },
    { type: 'watering', date: '2027-04-01', note: null },
  ]);

  expect(await loadNotes(context)).toEqual([
    { source: 'pesticide', date: '2027-03-01', text: 'Thrips' },
  ]);
});

it('returns a caption with the date of its photo', async () => {
  const context = await createContext([]);
  await addPhotos(context, {
    plantId: plant.id,
    photos: createPickedPhotos(context, ['2026-05-03']),
  });
  await context.database.runTransaction((session) =>
    session.update(photos).set({ caption: 'Bud' }),
  );

  expect(await loadNotes(context)).toEqual([{ source: 'photo', date: '2026-05-03', text: 'Bud' }]);
});

it.each(['12', '{"a": [1]}', 'a\\b\n"🌵"'])('returns the note %j as text', async (note) => {
  expect(await loadNotes(await createContext([{ note }]))).toMatchObject([{ text: note }]);
});

it('gives each plant its own notes across several reads', async () => {
  const plants = createPlantFixtures(501);
  const careLogs = plants.map((owner) => createCareLogFixture(owner, { note: owner.name }));
  const context = await createSeededContext({ plants, careLogs, isUnlocked: true });

  const index = await loadHistoryIndex(context);

  expect(plants.map(({ id }) => index.get(id).notes[0].text)).toEqual(
    plants.map(({ name }) => name),
  );
});

it('stops when it is cancelled', async () => {
  const result = loadHistoryIndex(await createContext([]), { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(TaskCancelledError);
});
