import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { useSettings, useUpdateSettings } from '../../../hooks/settings/useSettings';
import { setSelection } from '../../../hooks/stores/useSelectionStore';
import { IconButton } from '../../ui/IconButton';
import { TabHeader } from '../../ui/layout/ScreenHeader';
import { MenuSheet } from '../../ui/sheet/MenuSheet';

export function PlantListTitleBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGallery = useSettings().plantLayout === 'gallery';
  const updateSettings = useUpdateSettings();
  const openNewPlantForm = useOpenNewPlantForm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <TabHeader title={t('plants.title')}>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
      />
      <IconButton
        icon={isGallery ? 'format-list-bulleted' : 'view-grid-outline'}
        label={isGallery ? t('plants.showList') : t('plants.showGallery')}
        onPress={() => updateSettings.mutate({ plantLayout: isGallery ? 'list' : 'gallery' })}
      />
      <IconButton variant="filled" icon="plus" label={t('plants.new')} onPress={openNewPlantForm} />
      {isMenuOpen && (
        <MenuSheet
          actions={[
            {
              icon: 'checkbox-multiple-marked-circle-outline',
              label: t('selection.start'),
              onPress: () => setSelection([]),
            },
            {
              icon: 'chart-box-outline',
              label: t('insights.title'),
              onPress: () =>
                navigation.navigate('Tabs', {
                  screen: 'PlantsTab',
                  params: { screen: 'Insights' },
                }),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TabHeader>
  );
}
