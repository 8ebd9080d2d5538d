import { useMemo } from 'react';
import type { SitterSheet, Trip } from '../../utils/domain/trip/trip';
import { planTrip, type TripPlan } from '../../utils/domain/trip/tripPlan';
import { usePlants } from '../plants/usePlants';
import { useSeasonConfig } from '../settings/useSettings';
import { useToday } from '../useToday';

export function useTripPlan(trip: Trip | null, sheet: SitterSheet | null): TripPlan | null {
  const plants = usePlants();
  const today = useToday();
  const seasonConfig = useSeasonConfig();
  return useMemo(
    () => trip && planTrip(plants, sheet, { trip, today, seasonConfig }),
    [plants, sheet, trip, today, seasonConfig],
  );
}
