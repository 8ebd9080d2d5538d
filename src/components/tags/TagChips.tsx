import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Plant } from '../../utils/domain/plants/plant';
import { Chip } from '../ui/Chip';
import { PagedChips } from '../ui/form/PagedChips';

/** More would push the watering card off the first screen. */
const INITIAL_CHIP_COUNT = 4;

/** The plant's tags, for a wrapping row. Each opens the tag editor. */
export function TagChips({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <PagedChips
      items={plant.tags}
      initialChipCount={INITIAL_CHIP_COUNT}
      renderChip={(tag) => (
        <Chip
          key={tag}
          isMultiline
          icon="tag-outline"
          label={tag}
          accessibilityLabel={t('common.fieldValue', { field: t('tags.tag'), value: tag })}
          onPress={() => navigation.navigate('EditTags', { plantIds: [plant.id] })}
        />
      )}
    />
  );
}
