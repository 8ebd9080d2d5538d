import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../constants/theme';
import type { PhotoSorting } from '../../hooks/photoSorting/usePhotoSorting';
import { usePlantSuggestions } from '../../hooks/photoSorting/usePlantSuggestions';
import { usePlantChoices } from '../../hooks/plants/usePlantChoices';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { MaxFontScaleContext } from '../../hooks/ui/useMaxFontScale';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import type { Plant } from '../../utils/domain/plants/plant';
import { SearchField } from '../ui/form/SearchField';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';
import { SelectionActions } from './SelectionActions';
import { SortingPlantList } from './SortingPlantList';

const SCREEN_HEIGHT_FRACTIONS = { regular: 0.42, compact: 0.5 };

/** Asks which plant the selected photos show. An open keyboard shrinks the grid before the panel. */
export function SortingPanel({ sorting }: { sorting: PhotoSorting }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const height =
    useWindowDimensions().height * SCREEN_HEIGHT_FRACTIONS[isCompact ? 'compact' : 'regular'];
  const { selectedPhotos, steps, sortSelection } = sorting;
  const [searchText, setSearchText] = useState('');
  const choices = usePlantChoices(searchText, usePlantSuggestions(selectedPhotos, steps));
  const selectedCount = selectedPhotos.length;
  const undatedCount = selectedPhotos.filter(({ takenAt }) => takenAt === null).length;

  function getHeading(): string {
    if (selectedCount === 0) return t('photoSorting.prompt');
    return selectedCount === 1
      ? t('photoSorting.questionForOne')
      : t('photoSorting.questionForSeveral', { total: selectedCount });
  }

  function selectPlant(plant: Plant): void {
    sortSelection(plant);
    setSearchText('');
    Keyboard.dismiss();
  }

  return (
    <View style={[styles.panel, { height }]}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <View style={styles.header}>
          <View style={styles.headingRow}>
            <View style={styles.headingTexts}>
              <Text variant={isCompact ? 'calloutStrong' : 'title'} role="heading">
                {getHeading()}
              </Text>
              {undatedCount > 0 && (
                <LiveText variant="caption" color="warning">
                  {t('photoSorting.defaultDate', { count: undatedCount })}
                </LiveText>
              )}
            </View>
            <SelectionActions sorting={sorting} />
          </View>
          <SearchField
            placeholder={t('plantPicker.placeholder')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      </MaxFontScaleContext>
      <SortingPlantList
        choices={choices}
        searchText={searchText}
        isDisabled={selectedCount === 0}
        onSelect={selectPlant}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { gap: 6, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6, paddingBottom: 4 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  headingTexts: { flex: 1 },
}));
