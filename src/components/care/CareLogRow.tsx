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
import { HarvestSeedButton } from '../seeds/HarvestSeedButton';
import { PhotoImage } from '../shared/PhotoImage';
import { Icon } from '../ui/Icon';
import { EVENT_ROW_STYLE, EventRowContent, type EventRowContentProps } from '../ui/layout/EventRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CareRowContentProps extends Pick<EventRowContentProps, 'title' | 'date' | 'description'> {
  type: CareType;
}

function CareRowContent({ type, ...texts }: CareRowContentProps): ReactElement {
  return (
    <EventRowContent
      icon={CARE_TYPE_ICONS[type]}
      tone={CARE_TYPE_TONES[type]}
      iconColor={type}
      {...texts}
    />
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
          style={[EVENT_ROW_STYLE, styles.fill]}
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
      {type === 'pollination' && (
        <View style={attachmentStyle}>
          <HarvestSeedButton careLog={careLog} />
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
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={EVENT_ROW_STYLE}>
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
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  photo: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: 10, overflow: 'hidden' },
  trailingDate: { marginHorizontal: 12 },
  // The left padding aligns an attachment with the row's text.
  attachment: {
    marginTop: -4,
    paddingLeft: 68,
    paddingRight: 12,
    paddingBottom: 8,
  },
  compactAttachment: { paddingLeft: 56 },
});
