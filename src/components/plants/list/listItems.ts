import type { PlantSection, PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import type { Plant } from '../../../utils/domain/plants/plant';
import type { PlantLayout } from '../../../utils/domain/settings/settings';

export const GALLERY_COLUMN_COUNT = 2;

/** A longer watering section is collapsed, so that "All plants" stays within reach. */
const COLLAPSED_ROW_COUNT = 12;

export type PlantListItem = { key: string; section: PlantSection } & (
  | { type: 'header' }
  | { type: 'row'; plant: Plant; index: number }
  | { type: 'galleryRow'; plants: Plant[] }
  | { type: 'expander' }
);

export function isWateringSection(key: PlantSectionKey): boolean {
  return key === 'due' || key === 'resume';
}

function createRows(section: PlantSection, plants: Plant[]): PlantListItem[] {
  return plants.map((plant, index) => ({
    type: 'row',
    key: section.key + plant.id,
    section,
    plant,
    index,
  }));
}

/** Each row has a watering button, so these sections stay rows in the gallery layout. */
function createWateringRows(section: PlantSection, isExpanded: boolean): PlantListItem[] {
  const { key, plants } = section;
  if (isExpanded || plants.length <= COLLAPSED_ROW_COUNT) return createRows(section, plants);
  return [
    ...createRows(section, plants.slice(0, COLLAPSED_ROW_COUNT)),
    { type: 'expander', key: `${key}Expander`, section },
  ];
}

function createGalleryRows(section: PlantSection): PlantListItem[] {
  const { key, plants } = section;
  return Array.from({ length: Math.ceil(plants.length / GALLERY_COLUMN_COUNT) }, (_, rowIndex) => {
    const startIndex = rowIndex * GALLERY_COLUMN_COUNT;
    const rowPlants = plants.slice(startIndex, startIndex + GALLERY_COLUMN_COUNT);
    return { type: 'galleryRow', key: key + rowIndex, section, plants: rowPlants };
  });
}

/** Omits empty sections, except "All plants", whose header explains the empty result. */
export function createListItems(
  sections: PlantSection[],
  layout: PlantLayout,
  isExpanded: boolean,
): PlantListItem[] {
  function createSectionRows(section: PlantSection): PlantListItem[] {
    if (isWateringSection(section.key)) return createWateringRows(section, isExpanded);
    return layout === 'list' ? createRows(section, section.plants) : createGalleryRows(section);
  }
  return sections
    .filter(({ key, plants }) => key === 'all' || plants.length > 0)
    .flatMap((section) => [
      { type: 'header', key: section.key, section },
      ...createSectionRows(section),
    ]);
}
