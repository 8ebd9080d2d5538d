import { z } from 'zod';

import { FOLLOW_UP_DAY_COUNTS } from '../../../constants/followUps';
import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { canHaveFollowUp, type FollowUpRequest, isFollowUpDateValid } from '../followUps/followUp';
import {
  convertMillimeters,
  type LengthFormat,
  type LengthUnit,
  parseLength,
  serializeLength,
} from '../growth/length';
import type { PickedPhoto } from '../photos/photo';
import { calendarDateSchema, careLogDetailsSchema, createCareLogFieldsSchema } from '../validation';
import {
  type CareLog,
  type CareLogFields,
  type Dimension,
  DIMENSIONS,
  EMPTY_CARE_LOG_DETAILS,
  getSize,
} from './careLog';
import { type CareLogInput, isSizeRequired } from './careLogInput';

const optionsSchema = z.object({
  pollenPlantId: careLogDetailsSchema.shape.pollenPlantId,
  width: z.string(),
  height: z.string(),
  /** The unit of `width` and `height`. It stays when the device's unit changes meanwhile. */
  lengthUnit: z.custom<LengthUnit>(),
  /** Gives the log's date to the picked photos that have another. `null` until the user chooses. */
  redatesPhotos: z.boolean().nullable(),
  /** A count of days after the log. With `date`, `followUpDate` applies. */
  followUpDelay: z.literal(['none', ...FOLLOW_UP_DAY_COUNTS, 'date']),
  followUpDate: calendarDateSchema,
  isRepeating: z.boolean(),
  keepsDry: z.boolean(),
});

export type CareLogFormValues = CareLogFields & z.infer<typeof optionsSchema>;

/** The state with which the log form opens. */
export interface CareLogDraft {
  plantIds: string[];
  /** The log to edit. Without it, the form adds a log to each plant. */
  careLog?: CareLog;
  /** The follow-ups that the new log completes even before they are due. */
  followUpIds?: string[];
  values?: Partial<CareLogFormValues>;
  /** Set only in a draft that was recovered after a restart. */
  photos?: PickedPhoto[];
}

export function createCareLogFormValues(
  { careLog, values }: CareLogDraft,
  today: CalendarDate,
  format: LengthFormat,
): CareLogFormValues {
  const details = careLog ?? EMPTY_CARE_LOG_DETAILS;
  return {
    type: careLog?.type ?? 'watering',
    date: careLog?.date ?? today,
    note: careLog?.note ?? null,
    pollenPlantId: details.pollenPlantId,
    width: serializeLength(details.widthMillimeters, format),
    height: serializeLength(details.heightMillimeters, format),
    lengthUnit: format.lengthUnit,
    redatesPhotos: null,
    followUpDelay: 'none',
    followUpDate: addCalendarDays(today, FOLLOW_UP_DAY_COUNTS[0]),
    isRepeating: false,
    keepsDry: false,
    ...values,
  };
}

export function getFollowUpRequest(values: CareLogFormValues): FollowUpRequest | null {
  const { type, date, followUpDelay, followUpDate, isRepeating } = values;
  if (followUpDelay === 'none' || !canHaveFollowUp(type)) return null;
  const dueDate = followUpDelay === 'date' ? followUpDate : addCalendarDays(date, followUpDelay);
  return { dueDate, isRepeating };
}

/** The form shows a stored size rounded, so an unchanged number stands for the stored size. */
function readSize(
  values: CareLogFormValues,
  dimension: Dimension,
  storedLog?: CareLog,
): number | null {
  const { lengthUnit } = values;
  const size = parseLength(values[dimension], lengthUnit);
  const storedSize = storedLog ? getSize(storedLog, dimension) : null;
  if (size === null || storedSize === null) return size;
  const isUnchanged =
    convertMillimeters(size, lengthUnit) === convertMillimeters(storedSize, lengthUnit);
  return isUnchanged ? storedSize : size;
}

export function toCareLogInput(values: CareLogFormValues, storedLog?: CareLog): CareLogInput {
  const { type, date, note, pollenPlantId } = values;
  return {
    type,
    date,
    note,
    pollenPlantId,
    widthMillimeters: readSize(values, 'width', storedLog),
    heightMillimeters: readSize(values, 'height', storedLog),
  };
}

type PhotoDating = Pick<CareLogFormValues, 'date' | 'redatesPhotos'>;

/** By default, photos keep their dates unless the log would then show none of them. */
export function shouldRedatePhotos(photos: PickedPhoto[], dating: PhotoDating): boolean {
  const { date, redatesPhotos } = dating;
  return redatesPhotos ?? photos.every(({ takenAt }) => takenAt !== null && takenAt !== date);
}

/** A log shows the photo of its own day. A photo without a date always gets that day. */
export function applyLogDate(photos: PickedPhoto[], dating: PhotoDating): PickedPhoto[] {
  const isRedated = shouldRedatePhotos(photos, dating);
  return photos.map((photo) =>
    isRedated || photo.takenAt === null ? { ...photo, takenAt: dating.date } : photo,
  );
}

function hasValidFollowUpDate(values: CareLogFormValues): boolean {
  const request = getFollowUpRequest(values);
  return request === null || isFollowUpDateValid(request.dueDate, values.date);
}

function findSizeError(
  values: CareLogFormValues,
  dimension: Dimension,
  storedLog?: CareLog,
): string | undefined {
  if (values.type !== 'measurement' || values[dimension].trim() === '') return undefined;
  const size = readSize(values, dimension, storedLog);
  if (size === null) return 'invalidSizeFormat';
  return careLogDetailsSchema.shape[`${dimension}Millimeters`].safeParse(size).error?.issues[0]
    ?.message;
}

export function createCareLogFormSchema(
  today: CalendarDate,
  storedLog?: CareLog,
): z.ZodType<CareLogFormValues, CareLogFormValues> {
  const hasRequiredSize = ({ type, width, height }: CareLogFormValues): boolean =>
    (width + height).trim() !== '' || !isSizeRequired(type, storedLog);
  return createCareLogFieldsSchema(today, storedLog?.date)
    .and(optionsSchema)
    .refine(hasValidFollowUpDate, { error: 'invalidFollowUpDate', path: ['followUpDate'] })
    .refine(hasRequiredSize, { error: 'sizeRequired', path: ['width'] })
    .superRefine((values, context) => {
      for (const dimension of DIMENSIONS) {
        const message = findSizeError(values, dimension, storedLog);
        if (message) context.addIssue({ code: 'custom', message, path: [dimension] });
      }
    });
}
