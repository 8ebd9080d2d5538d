import { addCalendarDays, type CalendarDate, compareDates } from '../calendar/calendarDate';
import type { CareLog } from '../care/careLog';
import type { Plant } from '../plants/plant';
import { createCrossName } from './crossName';
import { createSeedBatchFields, type SeedBatch, type SeedBatchFields } from './seedBatch';

/** The fruit of some cacti takes a year to ripen. */
const MAX_RIPENING_DAY_COUNT = 365;

/** The seed keeps a field number only if both parents have it. */
export function createHarvestFields(
  seedParent: Plant,
  pollenParent: Plant | null,
  today: CalendarDate,
): SeedBatchFields {
  const { fieldNumber } = seedParent;
  return {
    ...createSeedBatchFields(createCrossName(seedParent, pollenParent)),
    seedParentId: seedParent.id,
    pollenParentId: pollenParent?.id ?? null,
    fieldNumber: fieldNumber === pollenParent?.fieldNumber ? fieldNumber : null,
    harvestDate: today,
  };
}

/** Returns the first batch of the same parents that was harvested after `pollination`. */
export function findHarvestedBatch(
  batches: SeedBatch[],
  pollination: CareLog,
): SeedBatch | undefined {
  const { plantId, pollenPlantId, date } = pollination;
  const lastDate = addCalendarDays(date, MAX_RIPENING_DAY_COUNT);
  return batches
    .filter(
      ({ seedParentId, pollenParentId }) =>
        seedParentId === plantId && pollenParentId === pollenPlantId,
    )
    .filter(({ harvestDate }) => harvestDate && harvestDate >= date && harvestDate <= lastDate)
    .sort((first, second) => compareDates(first.harvestDate ?? '', second.harvestDate ?? ''))[0];
}
