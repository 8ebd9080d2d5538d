import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../constants/theme';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { getGrowthForm } from '../../utils/domain/plants/growthForm';
import type { WishlistItem } from '../../utils/domain/wishlist/wishlistItem';
import { PlantName } from '../shared/PlantName';
import { GrowthFormImage } from '../ui/GrowthFormImage';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BoughtButton } from './BoughtButton';

export function WishRow({ wish }: { wish: WishlistItem }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  return (
    <View style={!isStacked && styles.row}>
      <Touchable
        accessibilityHint={t('wishlist.edit')}
        onPress={() => navigation.navigate('WishForm', { wish })}
        style={[styles.summary, !isStacked && styles.fill]}
      >
        {!isCompact && (
          <View style={styles.drawing}>
            <GrowthFormImage form={getGrowthForm(wish.name)} size={52} />
          </View>
        )}
        <View style={styles.texts}>
          <PlantName plant={wish} numberOfLines={undefined} />
          {wish.note !== null && (
            <Text variant="caption" color="textSecondary" numberOfLines={isStacked ? 6 : 3}>
              {wish.note}
            </Text>
          )}
        </View>
      </Touchable>
      <BoughtButton
        variant="tinted"
        wish={wish}
        style={isStacked ? styles.stackedButton : styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 64, padding: 12 },
  drawing: { borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  texts: { flex: 1, gap: 3 },
  button: { marginRight: 12, paddingHorizontal: 12 },
  stackedButton: { marginHorizontal: 12, marginBottom: 12 },
}));
