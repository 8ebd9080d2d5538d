import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { useToday } from '../../hooks/useToday';
import { filterDuePlants } from '../../utils/domain/care/watering';
import type { LocationGroup } from '../../utils/domain/locations/location';
import { PlantSubsetCard } from '../shared/PlantSubsetCard';

export const LocationCard = memo(function LocationCard({
  location,
  plants,
}: LocationGroup): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatLocation = useLocationFormatter();
  const dueCount = filterDuePlants(plants, useToday()).length;
  return (
    <PlantSubsetCard
      title={formatLocation(location)}
      plants={plants}
      dueText={dueCount > 0 ? t('locations.dueCount', { count: dueCount }) : undefined}
      onPress={() => navigation.navigate('Location', { location })}
    />
  );
});
