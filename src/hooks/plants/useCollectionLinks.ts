import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { endSelection } from '../stores/useSelectionStore';

type LinkName = 'locations' | 'tags' | 'seeds' | 'wishlist' | 'insights';
type LinkIcon =
  'map-marker-outline' | 'tag-outline' | 'sprout-outline' | 'heart-outline' | 'chart-donut';

interface CollectionLink {
  icon: LinkIcon;
  label: string;
  onPress: () => void;
}

function createLink(icon: LinkIcon, label: string, navigate: () => void): CollectionLink {
  return {
    icon,
    label,
    onPress: () => {
      // The bulk actions of another screen must not reach plants that were selected in the list.
      endSelection();
      navigate();
    },
  };
}

/** Returns the links to the screens beside the three tabs, for menus and shortcuts. */
export function useCollectionLinks(): Record<LinkName, CollectionLink> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    locations: createLink('map-marker-outline', t('locations.title'), () =>
      navigation.navigate('Locations'),
    ),
    tags: createLink('tag-outline', t('fields.tags'), () => navigation.navigate('Tags')),
    seeds: createLink('sprout-outline', t('seeds.title'), () => navigation.navigate('Seeds')),
    wishlist: createLink('heart-outline', t('wishlist.title'), () =>
      navigation.navigate('Wishlist'),
    ),
    insights: createLink('chart-donut', t('insights.title'), () =>
      navigation.navigate('Tabs', { screen: 'PlantsTab', params: { screen: 'Insights' } }),
    ),
  };
}
