import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRIP_DAY_COUNT } from '../../constants/trip';
import type { TripDraft } from '../../hooks/trip/useTripDraft';
import { DateInput } from '../ui/form/DateInput';
import { FieldRow } from '../ui/form/FieldRow';

interface TripDateFieldsProps {
  draft: TripDraft;
  isDisabled: boolean;
}

export function TripDateFields({ draft, isDisabled }: TripDateFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { fields, dateError, updateFields } = draft;
  return (
    <FieldRow>
      <DateInput
        label={t('trip.departureDate')}
        date={fields.departureDate}
        isDisabled={isDisabled}
        onChange={(departureDate) => updateFields({ departureDate })}
      />
      <DateInput
        label={t('trip.returnDate')}
        date={fields.returnDate}
        minimumDate={fields.departureDate}
        error={
          dateError ? t(`trip.dateErrors.${dateError}`, { max: MAX_TRIP_DAY_COUNT }) : undefined
        }
        isDisabled={isDisabled}
        onChange={(returnDate) => updateFields({ returnDate })}
      />
    </FieldRow>
  );
}
