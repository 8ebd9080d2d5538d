import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationFormatter } from '../../hooks/locations/useLocations';
import { setSelection } from '../../hooks/stores/useSelectionStore';
import { joinDetails } from '../../utils/localization/joinDetails';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { type MenuAction, MenuSheet } from '../ui/sheet/MenuSheet';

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
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions: MenuAction[] = [
    {
      icon: 'checkbox-multiple-marked-circle-outline',
      label: t('selection.start'),
      onPress: () => setSelection([]),
    },
  ];
  if (location !== null) {
    actions.push({
      icon: 'pencil-outline',
      label: t('locations.rename'),
      onPress: () => navigation.navigate('RenameLocation', { location }),
    });
  }

  return (
    <>
      <ScreenHeader
        title={formatLocation(location)}
        subtitle={joinDetails([
          t('plants.count', { count: plantCount }),
          dueCount > 0 ? t('locations.dueCount', { count: dueCount }) : null,
        ])}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && <MenuSheet actions={actions} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
