import type { CommandContext } from '../../src/utils/commands/CommandContext';
import { editPlants } from '../../src/utils/commands/plants/editPlants';
import { updatePlants } from '../../src/utils/database/queries/plantQueries';
import { addCalendarDays } from '../../src/utils/domain/calendar/calendarDate';
import type { PlantRecord } from '../../src/utils/domain/plants/plant';
import type { PlantPatch } from '../../src/utils/domain/undo';
import { readClock } from '../../src/utils/services/Clock';

/** Aeonium 'Zwartkop'. */
const SOLD_DEMO_PLANT_ID = 'demo-7';
const BUYERS = ['Club sale', 'Online auction', null];
const CAUSES = ['Root rot', 'Frost', 'root rot', 'Mealybugs', 'Root rot', 'Frost', 'Sunburn', null];

export async function seedDemoSale(context: CommandContext): Promise<void> {
  await editPlants(context, {
    plantIds: [SOLD_DEMO_PLANT_ID],
    edit: {
      status: 'sold',
      statusChangedDate: addCalendarDays(readClock(context.clock).today, -1),
      statusReason: 'Club sale',
      salePriceAmount: 1800,
      saleCurrency: 'EUR',
    },
  });
}

/** Turns two of three given-away plants into sales, and gives most dead plants a cause. */
export function seedGeneratedSalesAndCauses(
  { database }: CommandContext,
  plants: PlantRecord[],
): Promise<void> {
  const sales = plants
    .filter(({ status }, index) => status === 'given_away' && index % 3 > 0)
    .map(({ id, priceAmount }, index): PlantPatch => ({
      id,
      status: 'sold',
      statusReason: BUYERS[index % BUYERS.length],
      salePriceAmount: (priceAmount ?? 0) + 300,
      saleCurrency: index % 8 === 0 ? 'CHF' : 'EUR',
    }));
  const causes = plants
    .filter(({ status }) => status === 'dead')
    .map(({ id }, index) => ({ id, statusReason: CAUSES[index % CAUSES.length] }));
  return database.runTransaction((session) => updatePlants(session, [...sales, ...causes]));
}
