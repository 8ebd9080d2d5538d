import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedPhotos } from '../../../hooks/photos/usePhotoPicker';
import { usePhotosByDate } from '../../../hooks/photos/usePhotosByDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import {
  type CareLogDraft,
  type CareLogFormValues,
  shouldRedatePhotos,
} from '../../../utils/domain/care/careLogForm';
import type { PickedPhoto } from '../../../utils/domain/photos/photo';
import { Notice } from '../../ui/feedback/Notice';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/FieldRow';
import { RowCard } from '../../ui/layout/Card';
import { SwitchRow } from '../../ui/layout/ListRow';
import { LogPhotoField } from './LogPhotoField';

export function LogDateField(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <DateField
      isRequired
      name="date"
      dependentName="followUpDate"
      label={t('careLog.date')}
      maximumDate={today}
    />
  );
}

/** Renders nothing unless the date of a picked photo differs from the log's `date`. */
function RedateSwitch({
  photos,
  date,
}: {
  photos: PickedPhoto[];
  date: CalendarDate;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field } = useController<CareLogFormValues, 'redatesPhotos'>({
    name: 'redatesPhotos',
  });
  const photoDates = photos.flatMap(({ takenAt }) =>
    takenAt === null || takenAt === date ? [] : takenAt,
  );
  if (photoDates.length === 0) return null;
  const dateTexts = [...new Set(photoDates)].sort().map((date) => formatDate(date));
  return (
    <RowCard>
      <SwitchRow
        icon="calendar-edit"
        label={t('careLog.photo.useLogDate', { count: photoDates.length })}
        description={t('careLog.photo.otherDates', {
          dates: dateTexts.join(t('common.listSeparator')),
        })}
        isOn={shouldRedatePhotos(photos, { date, redatesPhotos: field.value })}
        onChange={field.onChange}
      />
    </RowCard>
  );
}

interface DateAndPhotoFieldsProps {
  plantId: string;
  draft: CareLogDraft;
  pickedPhotos: PickedPhotos;
}

/** A log and its photo are related only by their date, so these fields show how the two agree. */
export function DateAndPhotoFields({
  plantId,
  draft,
  pickedPhotos,
}: DateAndPhotoFieldsProps): ReactElement {
  const { photos, appendPhotos, discardPhotos } = pickedPhotos;
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues, setValue } = useFormContext<CareLogFormValues>();
  const date = useWatch({ control, name: 'date' });
  const storedPhoto = usePhotosByDate(plantId).get(date);
  // The date that the log has taken from a picked photo.
  const [appliedDate, setAppliedDate] = useState<CalendarDate | null>(null);

  function handlePick(newPhotos: PickedPhoto[]): void {
    const takenAt = newPhotos[0]?.takenAt;
    const hasDefaultDate = !draft.careLog && photos.length === 0 && date === today;
    if (hasDefaultDate && takenAt && takenAt < today) {
      setValue('date', takenAt);
      setAppliedDate(takenAt);
    }
    appendPhotos(newPhotos);
  }

  function handleRemove(): void {
    if (date === appliedDate) setValue('date', today);
    setAppliedDate(null);
    discardPhotos();
  }

  return (
    <>
      <FieldRow>
        <LogDateField />
        <LogPhotoField
          photos={photos}
          storedPhoto={storedPhoto}
          getDraft={() => ({ ...draft, values: getValues(), photos })}
          onPick={handlePick}
          onRemove={handleRemove}
        />
      </FieldRow>
      {date === appliedDate && (
        <Notice icon="calendar-check-outline" title={t('careLog.photo.dateApplied')} />
      )}
      <RedateSwitch photos={photos} date={date} />
    </>
  );
}
