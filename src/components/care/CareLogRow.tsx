import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_ICONS, CARE_TYPE_TONES } from '../../constants/careTypes';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useLogDescription } from '../../hooks/care/useLogDescription';
import { useIsCompactLayout } from '../../hooks/ui/useIsCompactLayout';
import { useFormatters } from '../../hooks/useFormatters';
import type { CareLog, CareType } from '../../utils/domain/care/careLog';
import type { WateringRun } from '../../utils/domain/care/careLogSections';
import type { Photo } from '../../utils/domain/photos/photo';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PhotoImage } from '../shared/PhotoImage';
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
      <View style={styles.fill}>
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

function LogPhoto({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('photos.takenOn', { date: formatDate(photo.takenAt) })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { plantId: photo.plantId, photoId: photo.id })
      }
      style={styles.photo}
    >
      <PhotoImage fileName={photo.fileName} />
    </Touchable>
  );
}

interface CareLogRowProps {
  careLog: CareLog;
  /** The plant's photo of the log's day. */
  photo: Photo | undefined;
}

/** The photo stands before the date or, in a compact layout, below the text. */
export const CareLogRow = memo(function CareLogRow({
  careLog,
  photo,
}: CareLogRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const isCompactLayout = useIsCompactLayout();
  const description = useLogDescription(careLog);
  const { plantId, type, date } = careLog;
  const title = t(`careDone.${type}`);
  const dateText = formatDate(date, 'dayMonthOnly');
  const hasInlinePhoto = photo !== undefined && !isCompactLayout;
  const attachmentStyle = [styles.attachment, isCompactLayout && styles.compactAttachment];
  return (
    <>
      <View style={styles.line}>
        <Touchable
          aria-label={joinDetails([title, formatDate(date), description])}
          onPress={() => navigation.navigate('CareLogForm', { plantIds: [plantId], careLog })}
          style={[styles.row, styles.fill]}
        >
          <CareRowContent
            type={type}
            title={title}
            date={hasInlinePhoto ? undefined : dateText}
            description={description}
          />
        </Touchable>
        {hasInlinePhoto && (
          <>
            <LogPhoto photo={photo} />
            <Text aria-hidden variant="callout" color="textSecondary" style={styles.trailingDate}>
              {dateText}
            </Text>
          </>
        )}
      </View>
      {photo && isCompactLayout && (
        <View style={attachmentStyle}>
          <LogPhoto photo={photo} />
        </View>
      )}
    </>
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
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  photo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: 10, overflow: 'hidden' },
  trailingDate: { marginHorizontal: 12 },
  // The left padding aligns an attachment with the row's text.
  attachment: {
    flexDirection: 'row',
    marginTop: -4,
    paddingLeft: 68,
    paddingRight: 12,
    paddingBottom: 8,
  },
  compactAttachment: { paddingLeft: 56 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
