import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useWishesQuery, useWishSearch } from '../../hooks/wishlist/useWishes';
import { sortPlantsByName } from '../../utils/domain/plants/plantSort';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import type { RootScreenProps } from '../navigation/routes';
import { EmptyState } from '../ui/feedback/EmptyState';
import { QueryFallback } from '../ui/feedback/QueryStates';
import { SearchField } from '../ui/form/SearchField';
import { IconButton } from '../ui/IconButton';
import { CardSegment, getSegmentPosition } from '../ui/layout/Card';
import { List } from '../ui/layout/List';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { AddWishButton } from './AddWishButton';
import { WishRow } from './WishRow';

/** A list that fits on the screen needs no search field. */
const MIN_SEARCHABLE_COUNT = 8;

interface WishRowsProps {
  wishes: WishlistItem[];
  initialSearchText?: string;
}

function WishRows({ wishes, initialSearchText = '' }: WishRowsProps): ReactElement {
  const { t } = useTranslation();
  const { collator } = useFormatters();
  const [searchText, setSearchText] = useState(initialSearchText);
  const sortedWishes = useMemo(() => sortPlantsByName(wishes, collator), [wishes, collator]);
  const visibleWishes = useWishSearch(searchText)?.allWishes ?? sortedWishes;
  return (
    <>
      {(wishes.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <View style={styles.search}>
          <SearchField
            placeholder={t('common.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <List
        data={visibleWishes}
        keyExtractor={({ id }) => id}
        renderItem={({ item: wish, index }) => (
          <CardSegment {...getSegmentPosition(index, visibleWishes.length)}>
            <WishRow wish={wish} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState
            growthForm="pad"
            title={t('plants.noResultsTitle')}
            message={t('wishlist.noResults')}
          >
            <AddWishButton variant="tinted" name={searchText} />
          </EmptyState>
        }
      />
    </>
  );
}

export function WishlistScreen({ navigation, route }: RootScreenProps<'Wishlist'>): ReactElement {
  const { t } = useTranslation();
  const query = useWishesQuery();
  const wishes = query.data;
  return (
    <Screen>
      <ScreenHeader
        title={t('wishlist.title')}
        subtitle={wishes?.length ? t('wishlist.count', { count: wishes.length }) : undefined}
        trailing={
          <IconButton
            variant="filled"
            icon="plus"
            label={t('wishlist.add')}
            onPress={() => navigation.navigate('WishForm', {})}
          />
        }
      />
      {!wishes && <QueryFallback query={query} />}
      {wishes?.length === 0 && (
        <EmptyState title={t('wishlist.emptyTitle')} message={t('wishlist.emptyMessage')}>
          <AddWishButton />
        </EmptyState>
      )}
      {wishes && wishes.length > 0 && (
        <WishRows wishes={wishes} initialSearchText={route.params?.searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
