import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import { joinDetails } from '../../utils/localization/joinDetails';
import { useFormatters } from '../useFormatters';
import { usePlantFormatters } from './usePlantFormatters';
import type { PlantSectionKey } from './usePlantSections';

/** Returns the secondary text of a plant in the list. Search results add the price. */
export function useRowDetails(plant: Plant, sectionKey: PlantSectionKey): string {
  const { formatDate } = useFormatters();
  const { describePrice } = usePlantFormatters();
  const { status, statusChangedDate, statusReason, fieldNumber, location } = plant;
  if (!isActiveStatus(status)) {
    return joinDetails([
      statusChangedDate && formatDate(statusChangedDate, 'shortMonthYear'),
      statusReason,
    ]);
  }
  const isSearchResult = sectionKey === 'owned' || sectionKey === 'similar';
  return joinDetails([fieldNumber, location, isSearchResult ? describePrice(plant) : null]);
}
