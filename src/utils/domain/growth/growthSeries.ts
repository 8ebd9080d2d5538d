import { type CalendarDate, countDaysBetween } from '../calendar/calendarDate';
import { type CareLog, type Dimension, DIMENSIONS, getSize } from '../care/careLog';

const MIN_POINT_COUNT = 2;

export interface GrowthPoint {
  date: CalendarDate;
  millimeters: number;
  /** From 0 on the chart's `startDate` to 1 on its `endDate`. */
  timeFraction: number;
  /** From 0 for the chart's smallest size to 1 for its largest. */
  sizeFraction: number;
}

export interface GrowthSeries {
  dimension: Dimension;
  /** The earliest first. */
  points: GrowthPoint[];
  firstPoint: GrowthPoint;
  lastPoint: GrowthPoint;
}

/** All series share both axes. */
export interface GrowthChartData {
  seriesList: GrowthSeries[];
  measurementCount: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

function listSizes(careLogs: CareLog[], dimensions: Dimension[]): number[] {
  return careLogs.flatMap((log) =>
    dimensions.flatMap((dimension) => getSize(log, dimension) ?? []),
  );
}

/** `careLogs` is ordered latest first. Returns `null` until one dimension has two measurements. */
export function createGrowthChartData(careLogs: CareLog[]): GrowthChartData | null {
  const allMeasurements = careLogs.filter(({ type }) => type === 'measurement').reverse();
  const dimensions = DIMENSIONS.filter(
    (dimension) => listSizes(allMeasurements, [dimension]).length >= MIN_POINT_COUNT,
  );
  const measurements = allMeasurements.filter((log) => listSizes([log], dimensions).length > 0);
  const startDate = measurements.at(0)?.date;
  const endDate = measurements.at(-1)?.date;
  if (!startDate || !endDate) return null;

  const dayCount = countDaysBetween(startDate, endDate);
  // The measurements of a single day have no time span, and are spread in order of entry.
  const getTimeFraction = (date: CalendarDate, index: number): number =>
    dayCount === 0
      ? index / (measurements.length - 1)
      : countDaysBetween(startDate, date) / dayCount;

  const sizes = listSizes(measurements, dimensions);
  const minSize = sizes.reduce((first, second) => Math.min(first, second));
  const maxSize = sizes.reduce((first, second) => Math.max(first, second));

  const seriesList = dimensions.flatMap((dimension) => {
    const points = measurements.flatMap((log, index) => {
      const millimeters = getSize(log, dimension);
      if (millimeters === null) return [];
      return {
        date: log.date,
        millimeters,
        timeFraction: getTimeFraction(log.date, index),
        sizeFraction: maxSize === minSize ? 0.5 : (millimeters - minSize) / (maxSize - minSize),
      };
    });
    const firstPoint = points.at(0);
    const lastPoint = points.at(-1);
    return firstPoint && lastPoint ? { dimension, points, firstPoint, lastPoint } : [];
  });
  return { seriesList, measurementCount: measurements.length, startDate, endDate };
}
