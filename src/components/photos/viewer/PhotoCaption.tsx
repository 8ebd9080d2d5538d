import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { clampValue } from '../../../utils/common/geometry';
import type { Photo } from '../../../utils/domain/photos/photo';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Opens the editor. It always has the height of two lines, so that paging moves no control. */
export function PhotoCaption({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const textScale = clampValue(useWindowDimensions().fontScale, 1, MAX_PINNED_FONT_SCALE);
  const { caption } = photo;
  return (
    <Touchable
      aria-label={
        caption === null ? t('viewer.addCaption') : `${t('viewer.editCaption')}, ${caption}`
      }
      onPress={() => navigation.navigate('PhotoCaption', { photo })}
      style={[styles.caption, { height: MIN_TOUCH_SIZE * textScale }]}
    >
      <Text variant="callout" color={caption === null ? 'textSecondary' : 'text'} numberOfLines={2}>
        {caption ?? t('viewer.addCaption')}
      </Text>
      <Icon name="pencil-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
