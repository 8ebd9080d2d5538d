import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/theme';
import { MONTH_NUMBERS, SEASON_ICONS, SEASON_TONES } from '../../constants/watering';
import { useTheme } from '../../hooks/ui/useTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { getSeasonOfMonth, type SeasonStartMonths } from '../../utils/domain/care/seasons';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/Text';

/** The season of each of the twelve months. */
export function SeasonPreview({ startMonths }: { startMonths: SeasonStartMonths }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMonthName } = useFormatters();
  return (
    <Section label={t('seasons.preview')}>
      <View style={styles.grid}>
        {MONTH_NUMBERS.map((month) => {
          const season = getSeasonOfMonth(month, startMonths);
          const tone = SEASON_TONES[season];
          return (
            <View
              key={month}
              accessible
              aria-label={`${formatMonthName(month, 'month')}, ${t(`season.${season}`)}`}
              style={[styles.month, { backgroundColor: colors[`${tone}Tint`] }]}
            >
              <Icon name={SEASON_ICONS[season]} size={18} color={tone} />
              <Text variant="calloutStrong" color={tone}>
                {formatMonthName(month, 'shortMonth')}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
});
