import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { QUERY_KEYS } from '../../constants/queryKeys';
import { useToday } from '../useToday';

/** `Plant.lastWateringDate` leaves out logs after today, so a new date can change it. */
export function usePlantRefetchOnDateChange(): void {
  const queryClient = useQueryClient();
  const today = useToday();
  const fetchDateRef = useRef(today);
  useEffect(() => {
    if (fetchDateRef.current === today) return;
    fetchDateRef.current = today;
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.plantList });
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS.plant });
  }, [queryClient, today]);
}
