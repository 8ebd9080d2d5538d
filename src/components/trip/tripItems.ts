import { groupPlantsByLocation } from '../../utils/domain/locations/location';
import type { Plant } from '../../utils/domain/plants/plant';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import { getSegmentPosition, type SegmentPosition } from '../ui/layout/Card';
import type { TripGroup, TripSection } from './tripSections';

/** The groups of a section with more plant rows than this start collapsed. */
const MAX_INITIAL_ROW_COUNT = 12;

type TripRow =
  | { type: 'group'; key: string; group: TripGroup; isExpanded: boolean }
  | { type: 'plant'; key: string; group: TripGroup; plant: Plant };

export type TripItem =
  | { type: 'heading'; key: string; section: TripSection }
  | (TripRow & { position: SegmentPosition });

/** `expandedByKey` holds the user's choices, which override the initial state of a group. */
export function createTripItems(
  sections: TripSection[],
  expandedByKey: Record<string, boolean>,
  collator: Intl.Collator,
): TripItem[] {
  function createRows(group: TripGroup, isExpanded: boolean): TripRow[] {
    const plantRows = groupPlantsByLocation(isExpanded ? group.plants : [], collator)
      .flatMap(({ plants }) => sortPlantsByName(plants, collator))
      .map((plant): TripRow => ({ type: 'plant', key: `${group.key}:${plant.id}`, group, plant }));
    return [{ type: 'group', key: group.key, group, isExpanded }, ...plantRows];
  }

  return sections.flatMap((section): TripItem[] => {
    const rowCount = section.groups.reduce((count, { plants }) => count + plants.length, 0);
    const rows = section.groups.flatMap((group) =>
      createRows(group, expandedByKey[group.key] ?? rowCount <= MAX_INITIAL_ROW_COUNT),
    );
    return [
      { type: 'heading', key: section.title, section },
      ...rows.map((row, index) => ({ ...row, position: getSegmentPosition(index, rows.length) })),
    ];
  });
}
