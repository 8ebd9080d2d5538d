import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { useWishSearch } from '../../../hooks/wishlist/useWishes';
import { isOwnedStatus, type OwnershipStatus } from '../../../utils/domain/search/ownership';
import { Button } from '../../ui/Button';
import { AddWishButton } from '../../wishlist/AddWishButton';
import { SimilarWishes } from '../../wishlist/SimilarWishes';

/** The answers for which the search text is the name of a plant that is not in the collection. */
const WISHABLE_STATUSES: OwnershipStatus[] = ['notOwned', 'ownedBefore', 'similar', 'partialName'];

interface SearchFooterProps {
  ownershipStatus: OwnershipStatus;
  searchText: string;
}

/** Follows the plants that a search found: similar wishes, and the ways to keep the searched name. */
export function SearchFooter({ ownershipStatus, searchText }: SearchFooterProps): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  const { namedWish, similarWishes = [] } = useWishSearch(searchText) ?? {};
  return (
    <View style={styles.footer}>
      <SimilarWishes wishes={similarWishes} searchText={searchText} />
      <Button
        variant={ownershipStatus === 'notOwned' && !namedWish ? 'filled' : 'tinted'}
        icon="plus"
        label={isOwnedStatus(ownershipStatus) ? t('plants.addAnother') : t('plants.add')}
        onPress={() => openNewPlantForm({ values: { name: searchText.trim() } })}
      />
      {!namedWish && WISHABLE_STATUSES.includes(ownershipStatus) && (
        <AddWishButton variant="tinted" name={searchText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ footer: { gap: 12, marginTop: 16 } });
