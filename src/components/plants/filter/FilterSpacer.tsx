import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PlantSection } from '../../../hooks/plants/usePlantSections';
import { useSettings } from '../../../hooks/settings/useSettings';
import { isFilterActive } from '../../../utils/domain/plants/plantFilter';

const MIN_ROW_HEIGHT = 80;
/** The status bar, search field, chips, filter bar and tab bar, on the smallest phone. */
const MIN_OCCUPIED_HEIGHT = 220;

/**
 * Extends a short filter result to the height of the screen. Otherwise the scroll offset would be
 * clamped, and the chips would move between two taps.
 */
export function FilterSpacer({ sections }: { sections: PlantSection[] }): ReactElement | null {
  const { height: windowHeight } = useWindowDimensions();
  if (!isFilterActive(useSettings())) return null;
  const rowCount = sections.find(({ key }) => key === 'all')?.plants.length ?? 0;
  const height = Math.max(0, windowHeight - MIN_OCCUPIED_HEIGHT - rowCount * MIN_ROW_HEIGHT);
  return <View style={{ height }} />;
}
