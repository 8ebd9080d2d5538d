import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useIsStackedLayout } from '../../hooks/ui/useIsStackedLayout';
import { createThemedStyles } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { addCalendarDays, type CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { joinDetails } from '../../utils/localization/joinDetails';
import { IconButton } from '../ui/IconButton';
import { LiveText } from '../ui/LiveText';
import { Text } from '../ui/Text';

/** Fixed, so that the buttons stay where they are when a longer date has to shrink. */
const TEXT_HEIGHT = 52;

interface NextDateStepperProps {
  date: CalendarDate;
  minimumDate: CalendarDate;
  /** Describes the source of `date`. Omitted when the text is too large for one line. */
  note: string | null;
  onChange: (date: CalendarDate) => void;
}

export function NextDateStepper({
  date,
  minimumDate,
  note,
  onChange,
}: NextDateStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const { describeDueDate } = usePlantFormatters();
  return (
    <View style={styles.stepper}>
      <IconButton
        isRepeatable
        icon="minus"
        label={t('suggestion.earlier')}
        isDisabled={date <= minimumDate}
        onPress={() => onChange(addCalendarDays(date, -1))}
      />
      <View accessible style={[styles.texts, { height: TEXT_HEIGHT * fontScale }]}>
        <LiveText variant="headline" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatDate(date, isStacked ? 'dayMonth' : 'shortWeekdayDayMonth')}
        </LiveText>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {joinDetails([describeDueDate(date), isStacked ? null : note])}
        </Text>
      </View>
      <IconButton
        isRepeatable
        icon="plus"
        label={t('suggestion.later')}
        onPress={() => onChange(addCalendarDays(date, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  texts: { flex: 1, justifyContent: 'center' },
}));
