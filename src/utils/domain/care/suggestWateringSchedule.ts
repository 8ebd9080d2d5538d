import {
  GENERA_BY_PRESET_ID,
  LIVING_STONE_GENERA,
  LIVING_STONE_INTERVALS,
} from '../../../constants/names/growingSeasons';
import { INTERVAL_PRESETS } from '../../../constants/watering';
import { appendValue } from '../../common/multimap';
import { getGenusName } from '../names/getGenusName';
import {
  getIntervals,
  isActiveStatus,
  type PlantFields,
  type WateringIntervals,
} from '../plants/plant';
import { hasIntervals } from './watering';

export type IntervalPreset = (typeof INTERVAL_PRESETS)[number];

interface CollectionSuggestion {
  source: 'collection';
  intervals: WateringIntervals;
  /** The number of living plants of the genus that have `intervals`. */
  plantCount: number;
  /** The number of living plants of the genus. */
  genusPlantCount: number;
}

interface PresetSuggestion {
  source: 'preset';
  intervals: WateringIntervals;
  presetId: IntervalPreset['id'];
}

export type ScheduleSuggestion = CollectionSuggestion | PresetSuggestion;

export function getPresetIntervals({ days }: IntervalPreset): WateringIntervals {
  return {
    intervalSpring: days.spring,
    intervalSummer: days.summer,
    intervalAutumn: days.autumn,
    intervalWinter: days.winter,
  };
}

function suggestFromCollection(genus: string, plants: PlantFields[]): CollectionSuggestion | null {
  const genusPlants = plants.filter(
    ({ name, status }) => isActiveStatus(status) && getGenusName(name) === genus,
  );
  const plantsBySchedule = new Map<string, PlantFields[]>();
  for (const plant of genusPlants.filter(hasIntervals)) {
    appendValue(plantsBySchedule, JSON.stringify(getIntervals(plant)), plant);
  }
  const largestGroup = [...plantsBySchedule.values()].reduce(
    (largest, group) => (group.length >= largest.length ? group : largest),
    [],
  );
  if (!largestGroup[0]) return null;
  return {
    source: 'collection',
    intervals: getIntervals(largestGroup[0]),
    plantCount: largestGroup.length,
    genusPlantCount: genusPlants.length,
  };
}

function suggestFromPreset(genus: string): PresetSuggestion | null {
  const preset = INTERVAL_PRESETS.find(({ id }) => GENERA_BY_PRESET_ID[id].includes(genus));
  if (!preset) return null;
  const intervals = LIVING_STONE_GENERA.includes(genus)
    ? LIVING_STONE_INTERVALS
    : getPresetIntervals(preset);
  return { source: 'preset', intervals, presetId: preset.id };
}

/**
 * Returns the most common intervals among the living `plants` of `genus`, or else the preset for
 * the genus's growing season, or else `null`. `genus` is a result of `getGenusName`.
 */
export function suggestWateringSchedule(
  genus: string,
  plants: PlantFields[],
): ScheduleSuggestion | null {
  return suggestFromCollection(genus, plants) ?? suggestFromPreset(genus);
}
