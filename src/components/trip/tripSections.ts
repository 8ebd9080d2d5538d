import type { TFunction } from 'i18next';
import { capitalizeText } from '../../utils/common/text';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { hasIntervals } from '../../utils/domain/care/watering';
import { groupPlantsByLocation } from '../../utils/domain/locations/location';
import type { Plant } from '../../utils/domain/plants/plant';
import {
  countWaterings,
  type UnloggedWaterings,
  type WateringDay,
} from '../../utils/domain/trip/trip';
import type { TripPlan } from '../../utils/domain/trip/tripPlan';
import type { Formatters } from '../../utils/localization/formatters';
import { joinDetails } from '../../utils/localization/joinDetails';
import {
  describeDryPlant,
  describeSkippedWaterings,
  describeWatering,
} from '../../utils/localization/tripTexts';

/** A day's plants, or the plants of a location that stay dry. */
export interface TripGroup {
  key: string;
  kind: 'watering' | 'dry';
  title: string;
  plants: Plant[];
  describePlant: (plant: Plant) => string | null;
  hasWaterButton?: boolean;
}

export interface TripSection {
  title: string;
  detail?: string;
  hint?: string;
  groups: TripGroup[];
}

interface TextContext {
  t: TFunction;
  formatters: Formatters;
  today: CalendarDate;
}

function createDayGroup(
  { date, plants }: WateringDay,
  { t, formatters, today }: TextContext,
): TripGroup {
  const title =
    date === today
      ? t('common.today')
      : capitalizeText(formatters.formatDate(date, 'weekdayDayMonth'));
  return { key: date, kind: 'watering', title, plants, describePlant: ({ location }) => location };
}

function formatWateringCount(days: WateringDay[], t: TFunction): string | undefined {
  return days.length > 0 ? t('trip.wateringCount', { count: countWaterings(days) }) : undefined;
}

export function createPlanSections(plan: TripPlan, context: TextContext): TripSection[] {
  const { t, formatters, today } = context;
  const { trip, collectorDays, sitterDays, dryPlants } = plan;

  function createPlannedGroup(day: WateringDay): TripGroup {
    return {
      ...createDayGroup(day, context),
      describePlant: (plant) =>
        joinDetails([plant.location, describeWatering(plant, day.date, plan, context)]),
      hasWaterButton: day.date === today && today <= trip.departureDate,
    };
  }

  const sections: TripSection[] = [];
  if (today <= trip.departureDate) {
    sections.push({
      title: t('trip.beforeLeaving'),
      detail: formatWateringCount(collectorDays, t),
      hint: collectorDays.length === 0 ? t('trip.nothingBeforeLeaving') : undefined,
      groups: collectorDays.map(createPlannedGroup),
    });
  }
  sections.push({
    title: t('trip.forSitter'),
    detail: formatWateringCount(sitterDays, t),
    hint: sitterDays.length === 0 ? t('trip.nothingForSitter') : undefined,
    groups: sitterDays.map(createPlannedGroup),
  });
  if (dryPlants.length > 0) {
    const unscheduledCount = dryPlants.filter((plant) => !hasIntervals(plant)).length;
    sections.push({
      title: t('trip.doNotWater'),
      detail: t('plants.count', { count: dryPlants.length }),
      hint:
        unscheduledCount > 0 ? t('trip.withoutIntervals', { count: unscheduledCount }) : undefined,
      groups: groupPlantsByLocation(dryPlants, formatters.collator).map(({ location, plants }) => ({
        key: `dry:${location ?? ''}`,
        kind: 'dry',
        title: location ?? t('plantDetail.noLocation'),
        plants,
        describePlant: (plant) => describeDryPlant(plant, plan, context),
      })),
    });
  }
  return sections;
}

export function createReturnSection(
  waterings: UnloggedWaterings,
  context: TextContext,
): TripSection {
  const { t } = context;
  return {
    title: t('sitterSheet.title'),
    detail: formatWateringCount(waterings.days, t),
    hint: describeSkippedWaterings(waterings, t).join('\n'),
    groups: waterings.days.map((day) => createDayGroup(day, context)),
  };
}
