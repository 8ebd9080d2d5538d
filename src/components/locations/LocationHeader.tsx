import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantSubsetHeader } from '../plants/list/PlantSubsetHeader';
import type { MenuAction } from '../ui/sheet/MenuSheet';

interface LocationHeaderProps {
  location: string | null;
  plantCount: number;
  dueCount: number;
}

export function LocationHeader({
  location,
  plantCount,
  dueCount,
}: LocationHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatLocation = useLocationFormatter();

  const actions: MenuAction[] = [];
  if (location !== null) {
    actions.push({
      icon: 'pencil-outline',
      label: t('locations.rename'),
      onPress: () => navigation.navigate('RenameLocation', { location }),
    });
  }

  return (
    <PlantSubsetHeader
      title={formatLocation(location)}
      subtitle={joinDetails([
        t('plants.count', { count: plantCount }),
        dueCount > 0 ? t('locations.dueCount', { count: dueCount }) : null,
      ])}
      actions={actions}
    />
  );
}
