import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenInsights } from '../../../hooks/insights/useOpenInsights';
import { useOpenLocations } from '../../../hooks/locations/useOpenLocations';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { useOpenSeeds } from '../../../hooks/seeds/useOpenSeeds';
import { setSelection } from '../../../hooks/stores/useSelectionStore';
import { useHasTags } from '../../../hooks/tags/useTags';
import { IconButton } from '../../ui/IconButton';
import { TabHeader } from '../../ui/layout/ScreenHeader';
import { type MenuAction, MenuSheet } from '../../ui/sheet/MenuSheet';

export function PlantListTitleBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openInsights = useOpenInsights();
  const openLocations = useOpenLocations();
  const openSeeds = useOpenSeeds();
  const openNewPlantForm = useOpenNewPlantForm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasTags = useHasTags();
  const tagsAction: MenuAction = {
    icon: 'tag-outline',
    label: t('fields.tags'),
    onPress: () => navigation.navigate('Tags'),
  };
  return (
    <TabHeader title={t('plants.title')}>
      <IconButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setIsMenuOpen(true)}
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
            { icon: 'map-marker-outline', label: t('locations.title'), onPress: openLocations },
            {
              icon: 'heart-outline',
              label: t('wishlist.title'),
              onPress: () => navigation.navigate('Wishlist'),
            },
            ...(hasTags ? [tagsAction] : []),
            {
              icon: 'camera-outline',
              label: t('photoRound.title'),
              onPress: () => navigation.navigate('PhotoRoundScope'),
            },
            {
              icon: 'image-multiple-outline',
              label: t('photoSorting.title'),
              onPress: () => navigation.navigate('SortPhotos'),
            },
            {
              icon: 'bag-suitcase-outline',
              label: t('trip.title'),
              onPress: () => navigation.navigate('Trip'),
            },
            { icon: 'sprout-outline', label: t('seeds.title'), onPress: openSeeds },
            { icon: 'chart-donut', label: t('insights.title'), onPress: openInsights },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TabHeader>
  );
}
