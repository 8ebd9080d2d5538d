import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/settings/useSettings';
import { useFormatters } from '../../hooks/useFormatters';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { getSeasonOfDate } from '../../utils/domain/care/seasons';
import { findNextWateringSeason, getIntervalOnDate } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

interface RestNoticeProps {
  plant: Plant;
  date: CalendarDate;
  onPick: (date: CalendarDate) => void;
}

/** When `date` lies in a season with no interval, offers the start of the next one that has one. */
export function RestNotice({ plant, date, onPick }: RestNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const settings = useSettings();
  if (getIntervalOnDate(date, plant, settings) !== null) return null;
  const resumeDate = findNextWateringSeason(date, plant, settings)?.date;
  return (
    <Notice
      icon="weather-night"
      tone="dormant"
      title={t(`suggestion.noInterval.${getSeasonOfDate(date, settings)}`)}
    >
      {resumeDate && (
        <Button
          variant="text"
          tone="dormant"
          label={t('suggestion.restUntil', { date: formatDate(resumeDate, 'dayMonth') })}
          onPress={() => onPick(resumeDate)}
        />
      )}
    </Notice>
  );
}
