import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollectionLinks } from '../../../hooks/plants/useCollectionLinks';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { setSelection } from '../../../hooks/stores/useSelectionStore';
import { useHasTags } from '../../../hooks/tags/useTags';
import { IconButton } from '../../ui/IconButton';
import { TabHeader } from '../../ui/layout/ScreenHeader';
import { MenuSheet } from '../../ui/sheet/MenuSheet';

export function PlantListTitleBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useCollectionLinks();
  const openNewPlantForm = useOpenNewPlantForm();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasTags = useHasTags();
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
          actionGroups={[
            [
              {
                icon: 'checkbox-multiple-marked-circle-outline',
                label: t('selection.start'),
                onPress: () => setSelection([]),
              },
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
            ],
            [
              links.locations,
              ...(hasTags ? [links.tags] : []),
              links.seeds,
              links.wishlist,
              links.insights,
            ],
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </TabHeader>
  );
}
