import { z } from 'zod';

import { FOLLOW_UP_DAY_COUNTS } from '../../../constants/followUps';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { type FollowUpRequest, isFollowUpDateValid } from '../followUps/followUp';
import { calendarDateSchema, createCareLogFieldsSchema } from '../validation';
import type { CareLogFields } from './careLog';

const optionsSchema = z.object({
  /** A count of days after the log. With `date`, `followUpDate` applies. */
  followUpDelay: z.literal(['none', ...FOLLOW_UP_DAY_COUNTS, 'date']),
  followUpDate: calendarDateSchema,
  isRepeating: z.boolean(),
  keepsDry: z.boolean(),
});

export type CareLogFormValues = CareLogFields & z.infer<typeof optionsSchema>;

export function createCareLogFormValues(
  today: CalendarDate,
  { type, date, note }: CareLogFields = { type: 'watering', date: today, note: null },
): CareLogFormValues {
  return {
    type,
    date,
    note,
    followUpDelay: 'none',
    followUpDate: addCalendarDays(today, FOLLOW_UP_DAY_COUNTS[0]),
    isRepeating: false,
    keepsDry: false,
  };
}

export function getFollowUpRequest(values: CareLogFormValues): FollowUpRequest | null {
  const { date, followUpDelay, followUpDate, isRepeating } = values;
  if (followUpDelay === 'none') return null;
  const dueDate = followUpDelay === 'date' ? followUpDate : addCalendarDays(date, followUpDelay);
  return { dueDate, isRepeating };
}

function hasValidFollowUpDate({ date, followUpDelay, followUpDate }: CareLogFormValues): boolean {
  return followUpDelay !== 'date' || isFollowUpDateValid(followUpDate, date);
}

export function createCareLogFormSchema(
  today: CalendarDate,
  storedDate?: CalendarDate,
): z.ZodType<CareLogFormValues, CareLogFormValues> {
  return createCareLogFieldsSchema(today, storedDate)
    .and(optionsSchema)
    .refine(hasValidFollowUpDate, { error: 'invalidFollowUpDate', path: ['followUpDate'] });
}
