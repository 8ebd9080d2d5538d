import { useMemo } from 'react';
import type { SitterSheet, Trip } from '../../utils/domain/trip/trip';
import { planTrip, type TripPlan } from '../../utils/domain/trip/tripPlan';
import { usePlants } from '../plants/usePlants';
import { useSettings } from '../settings/useSettings';
import { useToday } from '../useToday';

export function useTripPlan(trip: Trip | null, sheet: SitterSheet | null): TripPlan | null {
  const plants = usePlants();
  const today = useToday();
  const { seasonMode, customSeasonStartMonths } = useSettings();
  return useMemo(() => {
    const seasonConfig = { seasonMode, customSeasonStartMonths };
    return trip && planTrip(plants, sheet, { trip, today, seasonConfig });
  }, [plants, sheet, trip, today, seasonMode, customSeasonStartMonths]);
}
