import type { TFunction } from 'i18next';
import type { ChangeResult } from '../domain/changeResult';
import { getFullName, type Plant } from '../domain/plants/plant';

const COUNT_KEYS = {
  watering: 'watering.watered',
  log: 'careLog.added',
  snooze: 'snooze.done',
  edit: 'bulk.updated',
  moveBack: 'locations.movedBack',
} as const;

export type ChangeKind = keyof typeof COUNT_KEYS;

/** Names a single plant, and counts several. */
export function describeChange(
  kind: ChangeKind,
  plants: Pick<Plant, 'name' | 'variety'>[],
  t: TFunction,
): string {
  const [plant] = plants;
  return plant && plants.length === 1
    ? t(`changedPlant.${kind}`, { name: getFullName(plant) })
    : t(COUNT_KEYS[kind], { count: plants.length });
}

/** Returns one line per reason. */
export function describeSkippedPlants({ skippedCounts }: ChangeResult, t: TFunction): string[] {
  return [...skippedCounts].map(([reason, count]) => t(`skippedPlants.${reason}`, { count }));
}
