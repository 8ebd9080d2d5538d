import { useNavigation } from '@react-navigation/native';
import { type Dispatch, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import type { SortingPhoto } from '../../utils/domain/photoSorting/libraryPhoto';
import type { SortingAction } from '../../utils/domain/photoSorting/sortingState';
import { joinDetails } from '../../utils/localization/joinDetails';
import { CornerBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { SortingImage } from './SortingImage';

interface SortingTileProps {
  photo: SortingPhoto;
  isSelected: boolean;
  dispatch: Dispatch<SortingAction>;
}

export const SortingTile = memo(function SortingTile({
  photo,
  isSelected,
  dispatch,
}: SortingTileProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatDateStamp } = useFormatters();
  const { uri, takenAt, originalFileName = null } = photo;
  const noDateText = t('photoSorting.noDate');
  return (
    <Touchable
      role="checkbox"
      aria-label={joinDetails([
        takenAt ? t('photos.takenOn', { date: formatDate(takenAt) }) : noDateText,
        originalFileName,
      ])}
      aria-checked={isSelected}
      onPress={() => dispatch({ type: 'toggled', uri })}
      onLongPress={() => navigation.navigate('SortingPhoto', { photo })}
      style={styles.tile}
    >
      <SortingImage photo={photo} />
      {isSelected && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <View style={styles.check}>
              <Icon name="check" size={18} color="onPrimary" />
            </View>
          </View>
        </View>
      )}
      <CornerBadge
        tone={takenAt ? 'overlay' : 'warning'}
        label={takenAt ? formatDateStamp(takenAt) : noDateText}
      />
    </Touchable>
  );
});

const RING_WIDTH = 3;

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  outerRing: {
    position: 'absolute',
    inset: 0,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.field,
    borderColor: colors.primary,
  },
  innerRing: {
    flex: 1,
    alignItems: 'flex-end',
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.field - RING_WIDTH,
    borderColor: colors.background,
  },
  check: { padding: 5, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
