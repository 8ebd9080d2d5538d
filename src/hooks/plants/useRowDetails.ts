import { fromLocalDate } from '../../utils/domain/calendar/calendarDate';
import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import type { PlantSortKey } from '../../utils/domain/plants/plantSort';
import { joinDetails } from '../../utils/localization/joinDetails';
import { useFormatters } from '../useFormatters';
import { usePlantFormatters } from './usePlantFormatters';

/** Returns the secondary text of a row. It starts with `leadingDetail` or `extraField`. */
export function useRowDetails(
  plant: Plant,
  extraField: PlantSortKey | null,
  leadingDetail?: string | null,
): string {
  const { formatDate } = useFormatters();
  const { describeAccessionNumber, describePrice, describeSalePrice } = usePlantFormatters();
  const { status, statusChangedDate, statusReason, fieldNumber, location } = plant;

  /** A row shows the name and the next watering outside its details. */
  function describeExtraField(): string | null {
    if (extraField === 'priceAmount') return describePrice(plant);
    if (extraField === 'purchaseDate') return plant.purchaseDate && formatDate(plant.purchaseDate);
    if (extraField === 'createdAt') return formatDate(fromLocalDate(new Date(plant.createdAt)));
    return null;
  }

  function listStatusDetails(): (string | null)[] {
    if (isActiveStatus(status)) return [fieldNumber, location];
    // A second date or price would be mistaken for the one for which the plant is listed.
    if (leadingDetail) return [];
    return [
      statusChangedDate && formatDate(statusChangedDate, 'shortMonthYear'),
      extraField === 'priceAmount' ? null : describeSalePrice(plant),
      statusReason,
    ];
  }

  // Long details are truncated at the end, so the extra field is first.
  return joinDetails([
    leadingDetail ?? describeExtraField(),
    describeAccessionNumber(plant),
    ...listStatusDetails(),
  ]);
}
