import { forEachInBatches } from '../../common/forEachInBatches';
import { appendValue, type Multimap } from '../../common/multimap';
import type { TaskControl } from '../../common/taskControl';
import { foldText } from '../../common/text';
import { getFullName, isActiveStatus, type PlantRecord } from '../../domain/plants/plant';
import { getNumberKey } from '../../domain/search/numberIndex';
import type { PlannedRecord } from '../importPlan';
import { createSynonymLookup, type PlantLookup } from './createSynonymLookup';

type PlantRow = PlannedRecord<PlantRecord>;

export interface OwnedRow extends PlantRow {
  existingPlant: PlantRecord;
  /** The row's name differs from that of `existingPlant`. */
  isRenamed: boolean;
}

/** One pass over the rows and the plants that earlier passes left unmatched. */
interface MatchRule {
  appliesToRow?: (record: PlantRecord) => boolean;
  appliesToPlant?: (plant: PlantRecord) => boolean;
  createLookup: (plants: PlantRecord[]) => PlantLookup;
}

/** With fewer rows of a new or conflicting number, a conflict is taken as a renamed plant. */
const MIN_INDEPENDENT_ROW_COUNT = 3;

/** Makes "007" and "7" equal, because a spreadsheet app drops the zeros when it saves a CSV file. */
function getAccessionKey({ accessionNumber }: PlantRecord): string {
  return accessionNumber === null ? '' : getNumberKey(foldText(accessionNumber));
}

function getLabelKey(plant: PlantRecord): string {
  return foldText([plant.accessionNumber, getFullName(plant), plant.fieldNumber].join('\n'));
}

function getLabelAndStatusKey(plant: PlantRecord): string {
  return `${getLabelKey(plant)}\n${isActiveStatus(plant.status)}`;
}

function isNumbered({ accessionNumber }: PlantRecord): boolean {
  return accessionNumber !== null;
}

function isUnnumbered(plant: PlantRecord): boolean {
  return !isNumbered(plant);
}

function createKeyLookup(
  plants: PlantRecord[],
  getKey: (plant: PlantRecord) => string,
): PlantLookup {
  const plantsByKey: Multimap<PlantRecord> = new Map();
  plants.forEach((plant) => appendValue(plantsByKey, getKey(plant), plant));
  return (query) => [plantsByKey.get(getKey(query)) ?? []];
}

const NUMBER_RULE: MatchRule = {
  appliesToRow: isNumbered,
  createLookup: (plants) => createKeyLookup(plants, getAccessionKey),
};

// Two different accession numbers are two plants, so a name matches only where one is missing.
const MATCH_RULES: MatchRule[] = [
  { createLookup: (plants) => createKeyLookup(plants, getLabelAndStatusKey) },
  { appliesToRow: isNumbered, createLookup: (plants) => createKeyLookup(plants, getLabelKey) },
  NUMBER_RULE,
  { appliesToRow: isUnnumbered, createLookup: (plants) => createKeyLookup(plants, getLabelKey) },
  { appliesToRow: isNumbered, appliesToPlant: isUnnumbered, createLookup: createSynonymLookup },
  { appliesToRow: isUnnumbered, createLookup: createSynonymLookup },
];

/** Returns one key for each word of the name, joined to the accession number. */
function listNumberedWords(plant: PlantRecord): string[] {
  const accessionKey = getAccessionKey(plant);
  const words = foldText(getFullName(plant)).match(/\p{L}+/gu) ?? [];
  return words.map((word) => `${accessionKey}\n${word}`);
}

/**
 * True when the sheet numbers its plants independently of the collection, as a second list that
 * starts at 1 does: most of the numbers in both have names without a word in common.
 */
async function hasIndependentNumbers(
  rows: PlantRow[],
  existingPlants: PlantRecord[],
  control: TaskControl,
): Promise<boolean> {
  const existingNumbers = new Set<string>();
  const existingWords = new Set<string>();
  await forEachInBatches(existingPlants.filter(isNumbered), control, (plant) => {
    existingNumbers.add(getAccessionKey(plant));
    listNumberedWords(plant).forEach((word) => existingWords.add(word));
  });

  const numberedRecords = rows.map(({ record }) => record).filter(isNumbered);
  let matchCount = 0;
  let conflictCount = 0;
  await forEachInBatches(numberedRecords, control, (record) => {
    if (!existingNumbers.has(getAccessionKey(record))) return;
    if (listNumberedWords(record).some((word) => existingWords.has(word))) matchCount += 1;
    else conflictCount += 1;
  });
  const unmatchedCount = numberedRecords.length - matchCount;
  return conflictCount > matchCount && unmatchedCount >= MIN_INDEPENDENT_ROW_COUNT;
}

/** Removes each visited plant from its group, which keeps the total time linear. */
function popUnmatchedPlant(
  groups: PlantRecord[][],
  unmatchedPlants: Set<PlantRecord>,
): PlantRecord | undefined {
  for (const group of groups) {
    for (let plant = group.pop(); plant; plant = group.pop()) {
      if (unmatchedPlants.delete(plant)) return plant;
    }
  }
  return undefined;
}

/**
 * Returns the rows that describe one of `existingPlants`, former plants included. Each plant
 * accounts for one row, because a list often has several plants of one name.
 */
export async function listOwnedRows(
  rows: PlantRow[],
  existingPlants: PlantRecord[],
  control: TaskControl,
): Promise<OwnedRow[]> {
  if (existingPlants.length === 0) return [];
  const rules = (await hasIndependentNumbers(rows, existingPlants, control))
    ? MATCH_RULES.filter((rule) => rule !== NUMBER_RULE)
    : MATCH_RULES;
  const unmatchedRows = new Set(rows);
  const unmatchedPlants = new Set(existingPlants);
  const ownedRows: OwnedRow[] = [];

  for (const { appliesToRow = Boolean, appliesToPlant = Boolean, createLookup } of rules) {
    const candidatePlants = [...unmatchedPlants].filter(appliesToPlant);
    if (candidatePlants.length === 0) continue;
    const candidateRows = [...unmatchedRows].filter(({ record }) => appliesToRow(record));
    if (candidateRows.length === 0) continue;

    const findPlants = createLookup(candidatePlants);
    await forEachInBatches(candidateRows, control, (row) => {
      const existingPlant = popUnmatchedPlant(findPlants(row.record), unmatchedPlants);
      if (!existingPlant) return;
      unmatchedRows.delete(row);
      const isRenamed = foldText(getFullName(row.record)) !== foldText(getFullName(existingPlant));
      ownedRows.push({ ...row, existingPlant, isRenamed });
    });
  }
  // The user sees only the first rows, so those that need a check come first.
  return ownedRows.sort(
    (first, second) =>
      Number(second.isRenamed) - Number(first.isRenamed) || first.rowNumber - second.rowNumber,
  );
}
