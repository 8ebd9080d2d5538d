import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../../constants/careTypes';
import type { ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/ui/useTheme';
import { type DaySummary, listEntryKinds } from '../../../utils/domain/calendar/daySummary';
import { getKindLabel } from '../entryKinds';
import { DayCell, type DayCellProps } from './DayCell';
import { Dot, DueCountMarker, Marker } from './Markers';

/** Two rows of three. More dots get rows of four, because a third row would overflow the cell. */
const MAX_NARROW_DOT_COUNT = 6;

type MarkedDayProps = DaySummary & Pick<DayCellProps, 'date' | 'isSelected' | 'onSelect'>;

export const MarkedDay = memo(function MarkedDay({
  date,
  isSelected,
  onSelect,
  ...summary
}: MarkedDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dueCount, hasFollowUp, loggedTypes, isPeak } = summary;
  const kinds = listEntryKinds([summary]);
  const sortedTypes = CARE_TYPES.filter((type) => loggedTypes.includes(type));
  // Types that share a colour share a dot.
  const dotColors = [...new Set(sortedTypes.map((type) => colors[type]))];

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
        {dotColors.length > 0 && (
          <View
            style={[
              styles.row,
              dotColors.length > MAX_NARROW_DOT_COUNT ? styles.wideDots : styles.narrowDots,
            ]}
          >
            {dotColors.map((color) => (
              <Dot key={color} color={color} />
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
  narrowDots: { maxWidth: 28 },
  wideDots: { maxWidth: 37 },
});
