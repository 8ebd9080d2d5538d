import { selectPlants } from '../../database/plantQueries';
import { upsertSettings } from '../../database/settingsQueries';
import { areSeasonStartMonthsValid, type SeasonConfig } from '../../domain/care/seasons';
import { calculateAutoSchedule, type WateringSchedule } from '../../domain/care/watering';
import { isActiveStatus, type Plant } from '../../domain/plants/plant';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

/** Saves the season settings and recalculates the `auto` next watering dates. */
export function updateSeasons(context: CommandContext, config: SeasonConfig): Promise<void> {
  const { seasonMode, customSeasonStartMonths } = config;

  function getSchedule(plant: Plant): WateringSchedule {
    return calculateAutoSchedule(plant.lastWateringDate, plant, config);
  }

  return changeCollection(context, async (transaction) => {
    if (!areSeasonStartMonthsValid(customSeasonStartMonths)) {
      const months = JSON.stringify(customSeasonStartMonths);
      throw new RangeError(`customSeasonStartMonths ${months} is not in cyclic order`);
    }
    await upsertSettings(transaction.session, { seasonMode, customSeasonStartMonths });
    const plants = await selectPlants(transaction.session);
    const stalePlants = plants.filter(
      (plant) =>
        plant.nextWateringSource === 'auto' &&
        isActiveStatus(plant.status) &&
        plant.nextWateringDate !== getSchedule(plant).nextWateringDate,
    );
    await savePlantEdits(transaction, stalePlants, getSchedule);
  });
}
