import { forEachInBatches } from '../../common/forEachInBatches';
import { appendValue, type Multimap } from '../../common/multimap';
import type { TaskControl } from '../../common/taskControl';
import { foldText } from '../../common/text';
import { getFullName, isActiveStatus, type PlantRecord } from '../../domain/plants/plant';
import type { PlannedRecord } from '../importPlan';
import { createSynonymLookup, type PlantLookup } from './createSynonymLookup';

type PlantRow = PlannedRecord<PlantRecord>;

export interface OwnedRow extends PlantRow {
  existingPlant: PlantRecord;
}

/** One pass over the rows and the plants that earlier passes left unmatched. */
interface MatchRule {
  appliesToRow?: (record: PlantRecord) => boolean;
  appliesToPlant?: (plant: PlantRecord) => boolean;
  createLookup: (plants: PlantRecord[]) => PlantLookup;
}

function getNumberKey({ accessionNumber }: PlantRecord): string {
  return foldText(accessionNumber ?? '');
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

// Two different accession numbers are two plants, so a name matches only where one is missing.
const MATCH_RULES: MatchRule[] = [
  { createLookup: (plants) => createKeyLookup(plants, getLabelAndStatusKey) },
  { appliesToRow: isNumbered, createLookup: (plants) => createKeyLookup(plants, getLabelKey) },
  { appliesToRow: isNumbered, createLookup: (plants) => createKeyLookup(plants, getNumberKey) },
  { appliesToRow: isUnnumbered, createLookup: (plants) => createKeyLookup(plants, getLabelKey) },
  { appliesToRow: isNumbered, appliesToPlant: isUnnumbered, createLookup: createSynonymLookup },
  { appliesToRow: isUnnumbered, createLookup: createSynonymLookup },
];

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
  const unmatchedRows = new Set(rows);
  const unmatchedPlants = new Set(existingPlants);
  const ownedRows: OwnedRow[] = [];

  for (const { appliesToRow = Boolean, appliesToPlant = Boolean, createLookup } of MATCH_RULES) {
    const candidatePlants = [...unmatchedPlants].filter(appliesToPlant);
    if (candidatePlants.length === 0) continue;
    const candidateRows = [...unmatchedRows].filter(({ record }) => appliesToRow(record));
    if (candidateRows.length === 0) continue;

    const findPlants = createLookup(candidatePlants);
    await forEachInBatches(candidateRows, control, (row) => {
      const existingPlant = popUnmatchedPlant(findPlants(row.record), unmatchedPlants);
      if (!existingPlant) return;
      unmatchedRows.delete(row);
      ownedRows.push({ ...row, existingPlant });
    });
  }
  return ownedRows.sort((first, second) => first.rowNumber - second.rowNumber);
}
