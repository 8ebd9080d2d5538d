import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../../constants/careTypes';
import type { ColorName } from '../../../constants/theme';
import { type DaySummary, listEntryKinds } from '../../../utils/domain/calendar/daySummary';
import { getKindLabel } from '../entryKinds';
import { DayCell, type DayCellProps } from './DayCell';
import { DueCountMarker, Marker } from './Markers';

type MarkedDayProps = DaySummary & Pick<DayCellProps, 'date' | 'isSelected' | 'onSelect'>;

export const MarkedDay = memo(function MarkedDay({
  date,
  isSelected,
  onSelect,
  ...summary
}: MarkedDayProps): ReactElement {
  const { t } = useTranslation();
  const { dueCount, hasFollowUp, loggedTypes, isPeak } = summary;
  const kinds = listEntryKinds([summary]);

  function getBackground(): ColorName | undefined {
    if (isPeak) return 'waterTint';
    return kinds.length > 0 ? 'background' : undefined;
  }

  return (
    <DayCell
      date={date}
      isSelected={isSelected}
      background={getBackground()}
      descriptions={kinds.map((kind) =>
        kind === 'due' ? t('calendar.group.due', { total: dueCount }) : getKindLabel(kind, t),
      )}
      onSelect={onSelect}
    >
      <View style={styles.markers}>
        {(dueCount > 0 || hasFollowUp) && (
          <View style={styles.row}>
            {dueCount > 0 && <DueCountMarker dueCount={dueCount} />}
            {hasFollowUp && <Marker kind="followUp" />}
          </View>
        )}
        {loggedTypes.length > 0 && (
          <View style={[styles.row, styles.dots]}>
            {CARE_TYPES.filter((type) => loggedTypes.includes(type)).map((type) => (
              <Marker key={type} kind={type} />
            ))}
          </View>
        )}
      </View>
    </DayCell>
  );
});

const styles = StyleSheet.create({
  // The height holds a count above one row of dots, so the grid stays still while markers load.
  markers: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    minHeight: 25,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  dots: { maxWidth: 28 },
});
