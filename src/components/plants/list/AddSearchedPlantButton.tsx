import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import type { OwnershipAnswer } from '../../../utils/domain/search/ownership';
import { Button } from '../../ui/Button';

interface AddSearchedPlantButtonProps {
  answer: OwnershipAnswer;
  searchText: string;
}

export function AddSearchedPlantButton({
  answer: { verdict },
  searchText,
}: AddSearchedPlantButtonProps): ReactElement {
  const { t } = useTranslation();
  const openNewPlantForm = useOpenNewPlantForm();
  const isOwned = verdict === 'owned' || verdict === 'probablyOwned';
  return (
    <Button
      variant={verdict === 'notOwned' ? 'filled' : 'tinted'}
      icon="plus"
      label={isOwned ? t('plants.addAnother') : t('plants.add')}
      onPress={() => openNewPlantForm({ values: { name: searchText.trim() } })}
      style={styles.addButton}
    />
  );
}

const styles = StyleSheet.create({ addButton: { marginTop: 16 } });
