import { selectPlants } from '../../database/queries/plantQueries';
import { upsertSettings } from '../../database/queries/settingsQueries';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { recalculateAutoDate } from '../../domain/care/recalculateAutoDate';
import { areSeasonStartMonthsValid, type SeasonConfig } from '../../domain/care/seasons';
import { isActiveStatus, type Plant } from '../../domain/plants/plant';
import { changeCollection } from '../changeCollection';
import type { CommandContext } from '../CommandContext';
import { savePlantEdits } from '../plants/savePlantEdits';

/** A plant with neither a date nor a watering has nothing to recalculate from. */
function hasCalculatedSchedule(plant: Plant): boolean {
  return (
    plant.nextWateringSource !== 'manual' &&
    isActiveStatus(plant.status) &&
    (plant.nextWateringDate !== null || plant.lastWateringDate !== null)
  );
}

/** Saves the season settings and recalculates each next watering date that is not `manual`. */
export function updateSeasons(context: CommandContext, seasonConfig: SeasonConfig): Promise<void> {
  const { seasonMode, customSeasonStartMonths } = seasonConfig;
  return changeCollection(context, async (transaction) => {
    const { session, settings, today } = transaction;
    if (!areSeasonStartMonthsValid(customSeasonStartMonths)) {
      const months = JSON.stringify(customSeasonStartMonths);
      throw new RangeError(`customSeasonStartMonths ${months} is not in cyclic order`);
    }
    await upsertSettings(session, { seasonMode, customSeasonStartMonths });

    function calculateDate(plant: Plant): CalendarDate | null {
      const change = { previousSeasonConfig: settings, seasonConfig, intervals: plant };
      return recalculateAutoDate(plant, change, today);
    }
    const plants = await selectPlants(session, today);
    await savePlantEdits(
      transaction,
      plants.filter(
        (plant) => hasCalculatedSchedule(plant) && plant.nextWateringDate !== calculateDate(plant),
      ),
      (plant) => ({ nextWateringDate: calculateDate(plant) }),
    );
  });
}
