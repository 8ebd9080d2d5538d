import { updatePlants } from '../../database/queries/plantQueries';
import type { Timestamp } from '../../domain/calendar/calendarDate';
import type { Plant, PlantRecord } from '../../domain/plants/plant';
import { applyPlantEdit, type PlantEdit } from '../../domain/plants/plantEdit';
import type { PlantPatch } from '../../domain/undo';
import type { CollectionTransaction } from '../changeCollection';

type PlantColumn = keyof PlantRecord;

/** The columns that can change without being named in an edit. */
const DERIVED_COLUMNS: PlantColumn[] = [
  'nextWateringDate',
  'nextWateringSource',
  'previousLocation',
  'statusChangedDate',
  'statusReason',
  'salePriceAmount',
  'saleCurrency',
];

function createPatch(plant: Plant, columns: PlantColumn[], updatedAt: Timestamp): PlantPatch {
  const patch: Record<string, unknown> = { id: plant.id, updatedAt };
  for (const column of columns) {
    patch[column] = plant[column];
  }
  return patch as PlantPatch;
}

/** Applies `getEdit(plant)` to each plant. Returns the previous values of the changed columns. */
export async function savePlantEdits(
  { session, settings, now, today }: CollectionTransaction,
  plants: Plant[],
  getEdit: (plant: Plant) => PlantEdit,
): Promise<PlantPatch[]> {
  const previousValues: PlantPatch[] = [];
  const newValues: PlantPatch[] = [];
  for (const plant of plants) {
    const edit = getEdit(plant);
    const editedPlant = applyPlantEdit(plant, edit, today, settings);
    const changedColumns = DERIVED_COLUMNS.concat(Object.keys(edit) as PlantColumn[]).filter(
      (column) => editedPlant[column] !== plant[column],
    );
    previousValues.push(createPatch(plant, changedColumns, plant.updatedAt));
    newValues.push(createPatch(editedPlant, changedColumns, now));
  }
  await updatePlants(session, newValues);
  return previousValues;
}
