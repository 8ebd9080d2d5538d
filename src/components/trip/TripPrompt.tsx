import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/settings/useSettings';
import {
  useDeleteTrip,
  useLogSitterSheet,
  useSitterSheetStatus,
} from '../../hooks/trip/useSitterSheet';
import { useTripPlan } from '../../hooks/trip/useTripPlan';
import { useToday } from '../../hooks/useToday';
import { countWaterings, type Trip, type UnloggedWaterings } from '../../utils/domain/trip/trip';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';
import { ReturnNotice } from './ReturnNotice';

/** "Time to Water" lacks the waterings that the plan moved back to the departure date. */
function DeparturePrompt({ trip }: { trip: Trip }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plantCount = countWaterings(useTripPlan(trip, null)?.collectorDays ?? []);
  if (plantCount === 0) return null;
  return (
    <Notice
      icon="bag-suitcase-outline"
      tone="water"
      title={t('trip.departurePrompt', { count: plantCount })}
    >
      <Button
        variant="text"
        tone="water"
        label={t('trip.review')}
        onPress={() => navigation.navigate('Trip')}
      />
    </Notice>
  );
}

function ReturnPrompt({ waterings }: { waterings: UnloggedWaterings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logSitterSheet = useLogSitterSheet();
  const deleteTrip = useDeleteTrip();
  const buttonProps = {
    variant: 'text',
    tone: 'water',
    isDisabled: logSitterSheet.isPending,
  } as const;
  return (
    <ReturnNotice trip={waterings}>
      <Button
        {...buttonProps}
        label={t('trip.log', { count: countWaterings(waterings.days) })}
        onPress={logSitterSheet.mutate}
      />
      <Button
        {...buttonProps}
        label={t('trip.review')}
        onPress={() => navigation.navigate('Trip')}
      />
      <Button
        {...buttonProps}
        tone="neutral"
        label={t('trip.decline')}
        onPress={() => void deleteTrip()}
      />
    </ReturnNotice>
  );
}

/** Appears above the plant list on the departure date, and from the return date until answered. */
export function TripPrompt(): ReactElement | null {
  const { trip } = useSettings();
  const today = useToday();
  const status = useSitterSheetStatus().data;
  if (status?.hasReturned && status.unloggedWaterings) {
    return <ReturnPrompt waterings={status.unloggedWaterings} />;
  }
  return trip?.departureDate === today ? <DeparturePrompt trip={trip} /> : null;
}
