import { useMemo, useState } from 'react';
import type { CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { type Trip, type TripDateError, validateTripDates } from '../../utils/domain/trip/trip';
import { useSettings, useUpdateSettings } from '../settings/useSettings';
import { useToday } from '../useToday';

type TripFields = Omit<Trip, 'returnDate'> & { returnDate: CalendarDate | null };

interface ParsedTrip {
  /** `null` while the dates are incomplete or invalid. */
  trip: Trip | null;
  dateError: TripDateError | null;
}

export interface TripDraft extends ParsedTrip {
  fields: TripFields;
  updateFields: (changes: Partial<TripFields>) => void;
}

function parseTrip({ returnDate, ...fields }: TripFields, today: CalendarDate): ParsedTrip {
  if (returnDate === null) return { trip: null, dateError: null };
  const trip = { ...fields, returnDate };
  const dateError = validateTripDates(trip, today);
  return { trip: dateError ? null : trip, dateError };
}

/** Starts from the stored trip unless it has ended, and stores each valid change. */
export function useTripDraft(): TripDraft {
  const today = useToday();
  const storedTrip = useSettings().trip;
  const { mutate: updateSettings } = useUpdateSettings();
  const [fields, setFields] = useState<TripFields>(
    storedTrip !== null && storedTrip.returnDate > today
      ? storedTrip
      : { departureDate: today, returnDate: null, skipsRestingSeason: false },
  );
  const parsedTrip = useMemo(() => parseTrip(fields, today), [fields, today]);

  function updateFields(changes: Partial<TripFields>): void {
    const updatedFields = { ...fields, ...changes };
    setFields(updatedFields);
    const { trip } = parseTrip(updatedFields, today);
    if (trip) updateSettings({ trip });
  }

  return { ...parsedTrip, fields, updateFields };
}
