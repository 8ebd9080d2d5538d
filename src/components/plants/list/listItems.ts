import type { PlantSection, PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import { splitIntoChunks } from '../../../utils/common/splitIntoChunks';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { PlantGroup } from '../../../utils/domain/plants/plantGroups';
import { getSegmentPosition, type SegmentPosition } from '../../ui/layout/Card';

/** A longer watering section is collapsed, so that "All plants" starts on the first screen. */
const MAX_UNCOLLAPSED_ROW_COUNT = 5;
const COLLAPSED_ROW_COUNT = 3;

export type PlantListItem = { key: string; section: PlantSection } & (
  | { type: 'sectionHeader' }
  | { type: 'allPlantsHeader' }
  | { type: 'groupHeading'; group: PlantGroup }
  | { type: 'row'; plant: Plant; position: SegmentPosition }
  | { type: 'galleryRow'; plants: Plant[]; columnCount: number }
  | { type: 'sectionFooter'; hasExpander: boolean; isExpanded: boolean; hasRound: boolean }
);

interface ListLayout {
  /** `null` shows rows. */
  galleryColumnCount: number | null;
  expandedKeys: PlantSectionKey[];
}

export function isWateringSection(key: PlantSectionKey): boolean {
  return key === 'due' || key === 'resume';
}

/** `segmentCount` is the row count of the card, which can end with a footer. */
function createRows(
  section: PlantSection,
  plants: Plant[],
  segmentCount = plants.length,
): PlantListItem[] {
  return plants.map((plant, index) => ({
    type: 'row',
    key: section.key + plant.id,
    section,
    plant,
    position: getSegmentPosition(index, segmentCount),
  }));
}

function createWateringRows(section: PlantSection, isExpanded: boolean): PlantListItem[] {
  const { key, plants } = section;
  const hasExpander = plants.length > MAX_UNCOLLAPSED_ROW_COUNT;
  const hasRound = key === 'due' && plants.length > 1;
  if (!hasExpander && !hasRound) return createRows(section, plants);
  const visiblePlants = hasExpander && !isExpanded ? plants.slice(0, COLLAPSED_ROW_COUNT) : plants;
  return [
    ...createRows(section, visiblePlants, visiblePlants.length + 1),
    { type: 'sectionFooter', key: `${key}Footer`, section, hasExpander, isExpanded, hasRound },
  ];
}

function createGalleryRows(
  section: PlantSection,
  plants: Plant[],
  columnCount: number,
): PlantListItem[] {
  return splitIntoChunks(plants, columnCount).map((rowPlants) => {
    const key = `${section.key}Gallery${rowPlants[0]?.id}`;
    return { type: 'galleryRow', key, section, plants: rowPlants, columnCount };
  });
}

function createSectionContent(
  section: PlantSection,
  { galleryColumnCount, expandedKeys }: ListLayout,
): PlantListItem[] {
  const { key, plants, groups } = section;
  // A gallery tile has no watering button and no excerpt, so these sections are always rows.
  if (isWateringSection(key)) return createWateringRows(section, expandedKeys.includes(key));
  if (key === 'otherFields') return createRows(section, plants);

  const createPlantItems = (itemPlants: Plant[]): PlantListItem[] =>
    galleryColumnCount === null
      ? createRows(section, itemPlants)
      : createGalleryRows(section, itemPlants, galleryColumnCount);
  if (!groups) return createPlantItems(plants);
  return groups.flatMap((group) => [
    { type: 'groupHeading', key: `${key}Heading${group.plants[0]?.id}`, section, group },
    ...createPlantItems(group.plants),
  ]);
}

/** Omits empty sections, except "All plants", whose header explains the empty result. */
export function createListItems(sections: PlantSection[], layout: ListLayout): PlantListItem[] {
  return sections
    .filter(({ key, plants }) => key === 'all' || plants.length > 0)
    .flatMap((section) => [
      {
        type: section.key === 'all' ? 'allPlantsHeader' : 'sectionHeader',
        key: section.key,
        section,
      },
      ...createSectionContent(section, layout),
    ]);
}

/** Returns the item index of the first heading of each initial, in list order. */
export function indexInitials(items: PlantListItem[]): Map<string | null, number> {
  const indexesByInitial = new Map<string | null, number>();
  items.forEach((item, itemIndex) => {
    const group = item.type === 'groupHeading' ? item.group : null;
    if (group?.type === 'name' && !indexesByInitial.has(group.initial)) {
      indexesByInitial.set(group.initial, itemIndex);
    }
  });
  return indexesByInitial;
}
