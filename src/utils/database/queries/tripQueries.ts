import { and, eq } from 'drizzle-orm';
import type { CalendarDate } from '../../domain/calendar/calendarDate';
import { filterActivePlants } from '../../domain/plants/plant';
import {
  listElapsedSheetDays,
  type SitterSheet,
  type UnloggedWaterings,
  type WateringDay,
} from '../../domain/trip/trip';
import type { Session } from '../Database';
import { careLogs } from '../schema';
import { selectPlantsByIds } from './plantQueries';

async function selectWateredPlantIds(session: Session, date: CalendarDate): Promise<Set<string>> {
  const rows = await session
    .select({ plantId: careLogs.plantId })
    .from(careLogs)
    .where(and(eq(careLogs.date, date), eq(careLogs.type, 'watering')));
  return new Set(rows.map(({ plantId }) => plantId));
}

export async function selectUnloggedWaterings(
  session: Session,
  sheet: SitterSheet,
  today: CalendarDate,
): Promise<UnloggedWaterings> {
  const elapsedDays = listElapsedSheetDays(sheet, sheet.departureDate, today);
  const sheetPlantIds = [...new Set(elapsedDays.flatMap(({ plantIds }) => plantIds))];
  const storedPlants = await selectPlantsByIds(session, sheetPlantIds, today);
  const activePlantsById = new Map(
    filterActivePlants(storedPlants).map((plant) => [plant.id, plant]),
  );

  const days: WateringDay[] = [];
  let loggedWateringCount = 0;
  for (const { date, plantIds } of elapsedDays) {
    const wateredPlantIds = await selectWateredPlantIds(session, date);
    const activePlants = plantIds.flatMap((id) => activePlantsById.get(id) ?? []);
    const plants = activePlants.filter(({ id }) => !wateredPlantIds.has(id));
    loggedWateringCount += activePlants.length - plants.length;
    if (plants.length > 0) days.push({ date, plants });
  }

  return {
    departureDate: sheet.departureDate,
    returnDate: sheet.returnDate,
    days,
    loggedWateringCount,
    inactivePlantCount: storedPlants.length - activePlantsById.size,
    deletedPlantCount: sheetPlantIds.length - storedPlants.length,
  };
}
