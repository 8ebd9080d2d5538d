import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUGGESTED_TRIP_DAY_COUNTS } from '../../constants/trip';
import type { TripDraft } from '../../hooks/trip/useTripDraft';
import { addCalendarDays } from '../../utils/domain/calendar/calendarDate';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/feedback/EmptyState';

/** Explains the screen until it has valid dates. */
export function TripIntro({ draft: { fields, updateFields } }: { draft: TripDraft }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState title={t('trip.introTitle')} message={t('trip.introMessage')}>
      <View style={styles.chips}>
        {SUGGESTED_TRIP_DAY_COUNTS.map((dayCount) => (
          <Chip
            key={dayCount}
            tone="primary"
            label={t('common.days', { count: dayCount })}
            onPress={() =>
              updateFields({ returnDate: addCalendarDays(fields.departureDate, dayCount) })
            }
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 8 },
});
