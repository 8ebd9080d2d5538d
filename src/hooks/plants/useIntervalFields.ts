import { useFormContext, useWatch } from 'react-hook-form';
import { SEASON_INTERVAL_FIELDS } from '../../constants/watering';
import type { WateringIntervals } from '../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../utils/domain/plants/plantForm';
import { parseIntervalTexts } from '../../utils/domain/plants/plantFormSchema';

export const INTERVAL_FIELD_NAMES = Object.values(SEASON_INTERVAL_FIELDS);

interface IntervalFields {
  /** `null` while any interval is invalid. */
  intervals: WateringIntervals | null;
  matchesIntervals: (otherIntervals: WateringIntervals) => boolean;
  setIntervals: (newIntervals: WateringIntervals) => void;
}

/** Reads and writes the four interval fields of the surrounding plant form. */
export function useIntervalFields(): IntervalFields {
  const { control, setValue } = useFormContext<PlantFormValues>();
  const texts = useWatch({ control, name: INTERVAL_FIELD_NAMES });
  const intervals = parseIntervalTexts(
    Object.fromEntries(INTERVAL_FIELD_NAMES.map((name, index) => [name, texts[index]])),
  );
  return {
    intervals,
    matchesIntervals: (otherIntervals) =>
      INTERVAL_FIELD_NAMES.every((name) => intervals?.[name] === otherIntervals[name]),
    setIntervals: (newIntervals) => {
      for (const name of INTERVAL_FIELD_NAMES) {
        setValue(name, String(newIntervals[name] ?? ''), {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    },
  };
}
