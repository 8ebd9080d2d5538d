import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { PlantGroup } from '../../../utils/domain/plants/plantGroups';
import { Text } from '../../ui/Text';

export function GroupHeading({ group }: { group: PlantGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  function getTitle(): string {
    if (group.type === 'currency') return group.currency ?? t('plants.noPrice');
    if (group.initial === null) return t('plants.otherGenera');
    return group.genus ?? t('plants.otherNames', { letter: group.initial });
  }

  return (
    <View style={styles.heading}>
      <Text variant="calloutStrong" color="primary" role="heading">
        {getTitle()}
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.count}>
        {formatNumber(group.plants.length)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: 8,
    paddingHorizontal: SCREEN_MARGIN + 2,
    paddingTop: 12,
    paddingBottom: 6,
  },
  count: { flexShrink: 0 },
});
