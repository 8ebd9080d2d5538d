import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../constants/careTypes';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useFormatters } from '../../hooks/useFormatters';
import type { CareLog, CareType } from '../../utils/domain/care/careLog';
import type { WateringRun } from '../../utils/domain/care/careLogSections';
import { joinDetails } from '../../utils/localization/joinDetails';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CareRowContentProps {
  type: CareType;
  title: string;
  /** Shown beside the title. */
  date?: string;
  description: string | null;
}

function CareRowContent({ type, title, date, description }: CareRowContentProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  return (
    <>
      <IconBadge
        icon={CARE_TYPE_ICONS[type]}
        tone={CARE_TYPE_TONES[type]}
        iconColor={type}
        size={isCompactLayout ? 32 : 44}
      />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="button">{title}</Text>
          {date !== undefined && (
            <Text variant="callout" color="textSecondary">
              {date}
            </Text>
          )}
        </View>
        {description !== null && (
          <Text variant="callout" color="textSecondary" numberOfLines={4}>
            {description}
          </Text>
        )}
      </View>
    </>
  );
}

export const CareLogRow = memo(function CareLogRow({
  careLog,
}: {
  careLog: CareLog;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { plantId, type, date, note } = careLog;
  const title = t(`careDone.${type}`);
  return (
    <Touchable
      aria-label={joinDetails([title, formatDate(date), note])}
      onPress={() => navigation.navigate('CareLogForm', { plantIds: [plantId], careLog })}
      style={styles.row}
    >
      <CareRowContent
        type={type}
        title={title}
        date={formatDate(date, 'dayMonthOnly')}
        description={note}
      />
    </Touchable>
  );
});

interface WateringRunRowProps {
  run: WateringRun;
  isExpanded: boolean;
  onToggle: () => void;
}

export function WateringRunRow({ run, isExpanded, onToggle }: WateringRunRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
      <CareRowContent
        type="watering"
        title={t('careLog.wateringRun', { count: run.careLogs.length })}
        description={t('careLog.dateRange', {
          start: formatDate(run.startDate, 'dayMonthOnly'),
          end: formatDate(run.endDate, 'dayMonthOnly'),
        })}
      />
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
    </Touchable>
  );
}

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
