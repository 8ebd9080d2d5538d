import type { TFunction } from 'i18next';
import {
  type CareLog,
  type CareLogDetails,
  type Dimension,
  DIMENSIONS,
  getSize,
} from '../domain/care/careLog';
import { listMonthRanges } from '../domain/growth/flowering';
import type { GrowthSeries } from '../domain/growth/growthSeries';
import { convertMillimeters } from '../domain/growth/length';
import { getFullName, type Plant } from '../domain/plants/plant';
import { describeAccessionNumber } from './accessionTexts';
import type { Formatters } from './formatters';
import { joinDetails } from './joinDetails';

type DescribedLog = CareLogDetails & Pick<CareLog, 'plantId' | 'type' | 'note'>;

export interface GrowthTexts {
  /** "11.5 cm wide" */
  describeSize: (millimeters: number, dimension: Dimension) => string;
  /** "+7 cm since October 2025" */
  describeGrowth: (series: GrowthSeries) => string;
  /** "Flowers from April to June". `months` is not empty. */
  describeFloweringMonths: (months: ReadonlySet<number>) => string;
  /** The log's sizes or pollen parent, and its note. `null` if it has none of them. */
  describeLog: (careLog: DescribedLog, plants: Plant[]) => string | null;
}

export function createGrowthTexts(t: TFunction, formatters: Formatters): GrowthTexts {
  const { lengthUnit, formatDate, formatMonthName, formatNumber } = formatters;

  function formatLength(length: number): string {
    return t(`growth.length.${lengthUnit}`, { value: formatNumber(length) });
  }

  function describeSize(millimeters: number, dimension: Dimension): string {
    const length = formatLength(convertMillimeters(millimeters, lengthUnit));
    return t(`growth.size.${dimension}`, { length });
  }

  function describeGrowth({ firstPoint, lastPoint }: GrowthSeries): string {
    // Subtracts the rounded sizes, so that the difference agrees with the rows of the care log.
    const difference =
      convertMillimeters(lastPoint.millimeters, lengthUnit) -
      convertMillimeters(firstPoint.millimeters, lengthUnit);
    const date = formatDate(firstPoint.date, 'monthYear');
    if (difference === 0) return t('growth.noChange', { date });
    const sign = difference > 0 ? '+' : '−';
    return t('growth.change', { change: sign + formatLength(Math.abs(difference)), date });
  }

  function describeFloweringMonths(months: ReadonlySet<number>): string {
    const ranges = listMonthRanges(months).map(({ startMonth, endMonth }) => ({
      start: formatMonthName(startMonth, 'month'),
      end: formatMonthName(endMonth, 'month'),
    }));
    const [firstRange] = ranges;
    if (!firstRange) return t('growth.flowers.allYear');
    if (ranges.length === 1) {
      return firstRange.start === firstRange.end
        ? t('growth.flowers.inMonth', { month: firstRange.start })
        : t('growth.flowers.inRange', firstRange);
    }
    const periods = ranges.map((range) =>
      range.start === range.end ? range.start : t('growth.flowers.monthRange', range),
    );
    return t('growth.flowers.inPeriods', { periods: periods.join(t('common.listSeparator')) });
  }

  function describeSizes(careLog: DescribedLog): string {
    return joinDetails(
      DIMENSIONS.map((dimension) => {
        const millimeters = getSize(careLog, dimension);
        return millimeters === null ? null : describeSize(millimeters, dimension);
      }),
    );
  }

  /** A deleted pollen parent is stored as none, so no text claims that a log never had one. */
  function describePollenParent(
    { plantId, pollenPlantId }: DescribedLog,
    plants: Plant[],
  ): string | null {
    if (pollenPlantId === plantId) return t('growth.pollen.own');
    const pollenPlant = plants.find(({ id }) => id === pollenPlantId);
    if (!pollenPlant) return null;
    return joinDetails([
      t('growth.pollen.from', { name: getFullName(pollenPlant) }),
      describeAccessionNumber(pollenPlant, t),
    ]);
  }

  function describeLog(careLog: DescribedLog, plants: Plant[]): string | null {
    const details = [
      careLog.type === 'measurement' ? describeSizes(careLog) : null,
      careLog.type === 'pollination' ? describePollenParent(careLog, plants) : null,
      careLog.note,
    ];
    return joinDetails(details) || null;
  }

  return { describeSize, describeGrowth, describeFloweringMonths, describeLog };
}
