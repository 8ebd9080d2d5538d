import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantName } from './PlantName';

/** The subtitle of a screen that acts on one plant or many. Render it inside a `Text`. */
export function PlantNameOrCount({ plants }: { plants: Plant[] }): ReactNode {
  const { t } = useTranslation();
  const [plant] = plants;
  return plant && plants.length === 1 ? (
    <PlantName plant={plant} variant="plantCaption" color="textSecondary" numberOfLines={0} />
  ) : (
    t('plants.count', { count: plants.length })
  );
}
