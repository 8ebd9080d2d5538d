import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useLocationFormatter } from '../../../hooks/locations/useLocations';
import { useFormatters } from '../../../hooks/useFormatters';
import type { LocationGroup } from '../../../utils/domain/locations/location';
import type { RoundStepResult } from '../../../utils/domain/locations/wateringRound';
import { describeStepResult } from '../../../utils/localization/roundTexts';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { CardSegment, getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { ListRow } from '../../ui/layout/ListRow';
import { Text } from '../../ui/Text';

interface RoundSummaryProps {
  steps: LocationGroup[];
  /** One per step. */
  results: RoundStepResult[];
}

export function RoundSummary({ steps, results }: RoundSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatLocation = useLocationFormatter();
  const wateredCount = results.reduce((sum, result) => sum + result.wateredCount, 0);
  const dryResult = results.find(({ dryCount }) => dryCount > 0);
  return (
    <List
      data={results}
      renderItem={({ item: result, index }) => (
        <CardSegment {...getSegmentPosition(index, results.length)}>
          <ListRow
            icon={result.wateredCount > 0 ? 'water-check' : 'water-off-outline'}
            tone={result.wateredCount > 0 ? 'water' : 'neutral'}
            label={formatLocation(steps[index]?.location ?? null)}
            description={describeStepResult(result, t)}
          />
        </CardSegment>
      )}
      ListHeaderComponent={
        <EmptyState
          title={t('round.finished')}
          message={t('watering.watered', { count: wateredCount })}
        />
      }
      ListFooterComponent={
        dryResult && (
          <Text variant="caption" color="textSecondary" align="center" style={styles.note}>
            {t('round.dryUntil', { date: formatDate(dryResult.dryUntilDate, 'dayMonth') })}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 } });
