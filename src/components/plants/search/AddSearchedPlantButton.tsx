import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import type { OwnershipStatus } from '../../../utils/domain/search/ownership';
import { Button } from '../../ui/Button';

interface AddSearchedPlantButtonProps {
  ownershipStatus: OwnershipStatus;
  searchText: string;
}

export function AddSearchedPlantButton({
  ownershipStatus,
  searchText,
}: AddSearchedPlantButtonProps): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  const isOwned = ownershipStatus === 'owned' || ownershipStatus === 'probablyOwned';
  return (
    <Button
      variant={ownershipStatus === 'notOwned' ? 'filled' : 'tinted'}
      icon="plus"
      label={isOwned ? t('plants.addAnother') : t('plants.add')}
      onPress={() => openNewPlantForm({ values: { name: searchText.trim() } })}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({ addButton: { marginTop: 16 } });
