import { and, isNull, sql } from 'drizzle-orm';
import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { collapseWhitespace } from '../../src/utils/common/text';
import { isInList, updateRows } from '../../src/utils/database/bulkSql';
import { careLogs, photos } from '../../src/utils/database/schema';
import type { PlantRecord } from '../../src/utils/domain/plants/plant';
import { selectCyclicItem } from './selectCyclicItem';

const LOGS_PER_NOTE = 7;
const PHOTOS_PER_CAPTION = 3;

/** As a log for a whole shelf leaves them. */
const REPEATED_NOTES = [
  'Rainwater',
  'Half strength',
  'Soaked from below',
  'Rainwater, 18 °C',
  'First water after the winter',
  'Light misting only',
  'With tomato feed',
];

// The three lengths are coprime, so no combination repeats within 20,000 notes.
const OBSERVATIONS = `Mealybugs between the leaves; New growth at the centre; Buds forming; Lower
  leaves wrinkled; Scorched on the south side; Roots through the drainage holes; Two offsets; Soft
  at the base; Red spider damage; Splitting after too much water; Stretching towards the light;
  Seed pod ripening; Good colour; Corky patch spreading; Root rot cut back; Fresh spines; Hail
  marks; Scale on the stem; Old leaves dried off; Slug bite; Loose in its pot; Wool turning yellow;
  Flower stalk removed; Sciarid flies; Plump again; Frost spots; Dividing into two heads; Farina
  rubbed off; Graft has taken`.split(/;\s+/);
const ACTIONS =
  `moved into the shade; dabbed with alcohol; dusted with sulphur; topped up with grit;
  turned the pot; left to dry; put under the lamp; changed to pumice; sprayed with neem; checked the
  neighbours; raised on a brick; wrote a new label; covered with fleece; opened the vents; staked
  it; wiped it clean; took a cutting; flushed the soil; set it apart; added lava; brought it
  indoors; trimmed the roots; needs a deeper pot`.split(/;\s+/);
const TEMPERATURE_COUNT = 31;

function generateDistinctNote(noteIndex: number): string {
  const observation = selectCyclicItem(OBSERVATIONS, noteIndex);
  const action = selectCyclicItem(ACTIONS, noteIndex);
  const temperature = 5 + (noteIndex % TEMPERATURE_COUNT);
  return collapseWhitespace(`${observation}, ${action}. ${temperature} degrees at noon.`);
}

function generateLogNote(noteIndex: number): string {
  return noteIndex % 2 === 0
    ? generateDistinctNote(noteIndex / 2)
    : selectCyclicItem(REPEATED_NOTES, noteIndex);
}

/** Gives a share of the logs of `plants` a note, half of them distinct, and of the photos a caption. */
export function seedGeneratedNotes(
  { database }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const plantIds = plants.map(({ id }) => id);
  return database.runTransaction(async (session) => {
    const logRows = await session
      .select({ id: careLogs.id })
      .from(careLogs)
      .where(
        and(
          isInList(careLogs.plantId, plantIds),
          isNull(careLogs.note),
          sql`rowid % ${LOGS_PER_NOTE} = 0`,
        ),
      )
      .orderBy(sql`rowid`);
    const logPatches = logRows.map(({ id }, index) => ({ id, note: generateLogNote(index) }));
    await updateRows(session, careLogs, logPatches);

    const photoRows = await session
      .select({ id: photos.id })
      .from(photos)
      .where(and(isInList(photos.plantId, plantIds), sql`rowid % ${PHOTOS_PER_CAPTION} = 0`))
      .orderBy(sql`rowid`);
    const photoPatches = photoRows.map(({ id }, index) => ({
      id,
      caption: generateDistinctNote(index),
    }));
    await updateRows(session, photos, photoPatches);
  });
}
