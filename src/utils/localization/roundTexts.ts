import type { TFunction } from 'i18next';
import type { LocationGroup } from '../domain/locations/location';
import type { RoundStepResult } from '../domain/locations/wateringRound';

/** Returns the label of a step's main button. The last step has no `nextStep`. */
export function describeStepAction(
  wateredCount: number,
  nextStep: LocationGroup | undefined,
  t: TFunction,
): string {
  const count = wateredCount;
  if (!nextStep) {
    return count > 0 ? t('round.waterAndFinish', { count }) : t('round.leaveDryAndFinish');
  }
  const location = nextStep.location ?? t('round.remainingPlants');
  return count > 0
    ? t('round.waterAndContinue', { count, location })
    : t('round.leaveDryAndContinue', { location });
}

/** For example "8 watered, 1 left dry". */
export function describeStepResult(result: RoundStepResult, t: TFunction): string {
  const counts = [
    [result.hasFertilizer ? 'fertilized' : 'watered', result.wateredCount],
    ['leftDry', result.dryCount],
    ['stillDue', result.stillDueCount],
    ['noLongerDue', result.noLongerDueCount],
  ] as const;
  return counts
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`round.${key}`, { count }))
    .join(t('common.listSeparator'));
}
