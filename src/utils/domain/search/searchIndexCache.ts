import { forEachInBatches } from '../../common/forEachInBatches';
import { type TaskControl, yieldToEventLoop } from '../../common/taskControl';
import type { Plant } from '../plants/plant';
import { createSearchIndex, type ParsedEntry, parseEntry, type SearchIndex } from './plantSearch';
import { hasSameSearchFields } from './searchFields';

export interface SearchIndexCache {
  /** Returns an index whose entries are `plants`, in their order. */
  getIndex: (plants: Plant[]) => SearchIndex;
  /** Does the work of `getIndex` in advance, in time slices. Rejects when cancelled. */
  prepareIndex: (plants: Plant[], control: TaskControl) => Promise<void>;
  countUnparsedPlants: (plants: Plant[]) => number;
}

/** The cache parses a plant again only after one of its searchable fields has changed. */
export function createSearchIndexCache(): SearchIndexCache {
  const parsedPlantsById = new Map<string, { plant: Plant; entry: ParsedEntry }>();
  let latest: { plants: Plant[]; entries: ParsedEntry[]; index: SearchIndex } | undefined;

  function getEntry(plant: Plant): ParsedEntry {
    const parsedPlant = parsedPlantsById.get(plant.id);
    const isUnchanged = parsedPlant && hasSameSearchFields(parsedPlant.plant, plant);
    const entry = isUnchanged ? parsedPlant.entry : parseEntry(plant);
    parsedPlantsById.set(plant.id, { plant, entry });
    return entry;
  }

  function findUnchangedIndex(entries: ParsedEntry[]): SearchIndex | undefined {
    const isUnchanged =
      latest?.entries.length === entries.length &&
      latest.entries.every((entry, entryIndex) => entry === entries[entryIndex]);
    return isUnchanged ? latest?.index : undefined;
  }

  function getIndex(plants: Plant[]): SearchIndex {
    if (latest?.plants !== plants) {
      const entries = plants.map(getEntry);
      const index = findUnchangedIndex(entries) ?? createSearchIndex(plants, getEntry);
      latest = { plants, entries, index };
    }
    return latest.index;
  }

  async function prepareIndex(plants: Plant[], control: TaskControl): Promise<void> {
    await yieldToEventLoop(control);
    await forEachInBatches(plants, control, getEntry);
    await yieldToEventLoop(control);
    getIndex(plants);
  }

  function countUnparsedPlants(plants: Plant[]): number {
    return plants.filter(({ id }) => !parsedPlantsById.has(id)).length;
  }

  return { getIndex, prepareIndex, countUnparsedPlants };
}
