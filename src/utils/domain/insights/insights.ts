import { sumByKey } from '../../common/sumByKey';
import { type CalendarDate, compareDates, fromLocalDate } from '../calendar/calendarDate';
import { addCalendarMonths, type CalendarMonth, getMonthOfDate } from '../calendar/calendarMonth';
import type { CareType } from '../care/careLog';
import { filterActivePlants, isActiveStatus, type Plant } from '../plants/plant';
import { countPlantsByGenus, type GenusCount } from '../plants/plantFilter';

export interface MonthlyCareCount {
  month: CalendarMonth;
  type: CareType;
  logCount: number;
}

export type Activity = 'repotting' | 'photo';

export type LastActivityDates = { plantId: string } & Record<Activity, CalendarDate | null>;

interface Inactivity {
  plant: Plant;
  /** The date of the last activity, or the acquisition date when `hasOccurred` is false. */
  sinceDate: CalendarDate;
  hasOccurred: boolean;
}

function getAcquisitionDate({ purchaseDate, createdAt }: Plant): CalendarDate {
  return purchaseDate ?? fromLocalDate(new Date(createdAt));
}

/** Returns the number of plants owned at the end of each month, up to the month of `today`. */
export function calculateSizeHistory(
  plants: Plant[],
  today: CalendarDate,
): [CalendarMonth, number][] {
  const currentMonth = getMonthOfDate(today);
  const changes = plants.flatMap((plant): [CalendarMonth, number][] => {
    const startDate = getAcquisitionDate(plant);
    if (isActiveStatus(plant.status)) return [[getMonthOfDate(startDate), 1]];
    const endDate = plant.statusChangedDate ?? fromLocalDate(new Date(plant.createdAt));
    return endDate > startDate
      ? [
          [getMonthOfDate(startDate), 1],
          [getMonthOfDate(endDate), -1],
        ]
      : [];
  });
  const changesByMonth = sumByKey(
    changes.map(([month, change]) => [month < currentMonth ? month : currentMonth, change]),
  );

  const history: [CalendarMonth, number][] = [];
  const [firstMonth = currentMonth] = [...changesByMonth.keys()].sort();
  let plantCount = 0;
  for (let month = firstMonth; month <= currentMonth; month = addCalendarMonths(month, 1)) {
    plantCount += changesByMonth.get(month) ?? 0;
    history.push([month, plantCount]);
  }
  return history;
}

interface GenusDistribution {
  /** The largest genus first. */
  genusCounts: GenusCount[];
  /** The plants without a known genus, and those of the genera past `maxGenusCount`. */
  otherPlantCount: number;
}

/** Counts the plants still owned. */
export function calculateGenusDistribution(
  plants: Plant[],
  maxGenusCount: number,
): GenusDistribution {
  const ownedPlants = filterActivePlants(plants);
  const genusCounts = countPlantsByGenus(ownedPlants).slice(0, maxGenusCount);
  const listedPlantCount = genusCounts.reduce((sum, { plantCount }) => sum + plantCount, 0);
  return { genusCounts, otherPlantCount: ownedPlants.length - listedPlantCount };
}

interface CurrencySpending {
  currency: string;
  /** The latest year first. The empty year holds the plants without a purchase date. */
  amountsByYear: [year: string, priceAmount: number][];
}

/** Amounts in different currencies are never added together. */
export function calculateSpending(plants: Plant[]): CurrencySpending[] {
  const paidPlants = plants.filter(({ priceAmount }) => priceAmount !== null && priceAmount > 0);
  return [...new Set(paidPlants.map(({ currency }) => currency))].map((currency) => {
    const totals = sumByKey(
      paidPlants
        .filter((plant) => plant.currency === currency)
        .map((plant) => [plant.purchaseDate?.slice(0, 4) ?? '', plant.priceAmount ?? 0]),
    );
    return {
      currency,
      amountsByYear: [...totals].sort(([first], [second]) => Number(second) - Number(first)),
    };
  });
}

/** Returns the plants still owned, ordered by the time since `activity`, the longest first. */
export function rankByInactivity(
  plants: Plant[],
  lastDates: LastActivityDates[],
  activity: Activity,
): Inactivity[] {
  const datesByPlantId = new Map(lastDates.map((dates) => [dates.plantId, dates[activity]]));
  return filterActivePlants(plants)
    .map((plant) => {
      const lastDate = datesByPlantId.get(plant.id) ?? null;
      return {
        plant,
        sinceDate: lastDate ?? getAcquisitionDate(plant),
        hasOccurred: lastDate !== null,
      };
    })
    .sort((first, second) => compareDates(first.sinceDate, second.sinceDate));
}
