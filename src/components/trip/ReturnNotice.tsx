import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import type { TripDates } from '../../utils/domain/trip/trip';
import { Notice } from '../ui/feedback/Notice';

interface ReturnNoticeProps {
  trip: TripDates;
  /** Actions. */
  children?: ReactNode;
}

export function ReturnNotice({ trip, children }: ReturnNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Notice
      icon="home-outline"
      tone="water"
      title={t('trip.returnTitle')}
      message={t('trip.returnMessage', {
        departureDate: formatDate(trip.departureDate, 'dayMonth'),
        returnDate: formatDate(trip.returnDate, 'dayMonth'),
      })}
    >
      {children}
    </Notice>
  );
}
