import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteTrip, useLogSitterSheet } from '../../hooks/trip/useSitterSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { countWaterings, type UnloggedWaterings } from '../../utils/domain/trip/trip';
import { Button } from '../ui/Button';
import { ActionBar } from '../ui/layout/Screen';
import { ReturnNotice } from './ReturnNotice';
import { TripList } from './TripList';
import { createReturnSection } from './tripSections';

interface TripReturnViewProps {
  waterings: UnloggedWaterings;
  onTripEnd: () => void;
}

export function TripReturnView({ waterings, onTripEnd }: TripReturnViewProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const logSitterSheet = useLogSitterSheet(onTripEnd);
  const deleteTrip = useDeleteTrip(onTripEnd);
  const sections = useMemo(
    () => [createReturnSection(waterings, { t, formatters, today })],
    [waterings, t, formatters, today],
  );
  return (
    <>
      <TripList sections={sections} header={<ReturnNotice trip={waterings} />} />
      <ActionBar>
        <Button
          tone="water"
          icon="water"
          label={t('trip.log', { count: countWaterings(waterings.days) })}
          isBusy={logSitterSheet.isPending}
          onPress={logSitterSheet.mutate}
        />
        <Button
          variant="text"
          tone="neutral"
          label={t('trip.decline')}
          isDisabled={logSitterSheet.isPending}
          onPress={() => void deleteTrip()}
        />
      </ActionBar>
    </>
  );
}
