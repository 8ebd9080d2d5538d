import type { DayCareLog } from '../../utils/domain/calendar/dayEntries';
import { useGrowthTexts } from '../growth/useGrowthTexts';
import { usePlants } from '../plants/usePlants';

/** Returns the log's sizes or pollen parent, and its note. `null` if it has none of them. */
export function useLogDescription(careLog: DayCareLog | null): string | null {
  const { describeLog } = useGrowthTexts();
  const plants = usePlants();
  return careLog && describeLog(careLog, plants);
}
