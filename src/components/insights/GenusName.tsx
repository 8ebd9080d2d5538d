import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlantName } from '../shared/PlantName';
import { Text } from '../ui/Text';

interface GenusNameProps {
  /** `null` for the names without a known genus. */
  genus: string | null;
  variant: 'plantName' | 'plantCaption';
}

export function GenusName({ genus, variant }: GenusNameProps): ReactElement {
  const { t } = useTranslation();
  return genus === null ? (
    <Text variant={variant}>{t('insights.unknownGenus')}</Text>
  ) : (
    <PlantName plant={{ name: genus, variety: null }} variant={variant} />
  );
}
