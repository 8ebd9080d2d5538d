import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../constants/careTypes';
import { useFormatters } from '../../hooks/useFormatters';
import type { CareLog } from '../../utils/domain/care/careLog';
import { IconBadge } from '../ui/IconBadge';
import { CardSegment, type SegmentPosition } from '../ui/layout/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CareLogRowProps extends SegmentPosition {
  careLog: CareLog;
}

export const CareLogRow = memo(function CareLogRow({
  careLog,
  ...position
}: CareLogRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { plantId, type, date, note } = careLog;
  return (
    <CardSegment {...position}>
      <Touchable
        onPress={() => navigation.navigate('CareLogForm', { plantIds: [plantId], careLog })}
        style={styles.row}
      >
        <IconBadge
          icon={CARE_TYPE_ICONS[type]}
          tone={CARE_TYPE_TONES[type]}
          iconColor={type}
          size={40}
        />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="button">{t(`careDone.${type}`)}</Text>
            <Text variant="callout" color="textSecondary">
              {formatDate(date)}
            </Text>
          </View>
          {note !== null && (
            <Text variant="callout" color="textSecondary" numberOfLines={4}>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
