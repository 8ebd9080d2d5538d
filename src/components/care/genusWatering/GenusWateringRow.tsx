import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { SEASON_ICONS, SEASON_TONES, SEASONS } from '../../../constants/watering';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { GenusSchedule } from '../../../utils/domain/care/genusSchedules';
import { getSeasonInterval } from '../../../utils/domain/care/watering';
import type { WateringIntervals } from '../../../utils/domain/plants/plant';
import { describeIntervals } from '../../../utils/localization/intervalTexts';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantThumbnail } from '../../shared/PlantCover';
import { PlantName } from '../../shared/PlantName';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { CardSegment, type SegmentPosition } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

function IntervalLine({ intervals }: { intervals: WateringIntervals }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.intervals}>
      {SEASONS.map((season) => (
        <View key={season} style={styles.interval}>
          <Icon name={SEASON_ICONS[season]} size={14} color={SEASON_TONES[season]} />
          <Text variant="label">{getSeasonInterval(intervals, season) ?? t('watering.rest')}</Text>
        </View>
      ))}
    </View>
  );
}

interface GenusWateringRowProps extends SegmentPosition {
  schedule: GenusSchedule;
  onApply: () => void;
  onEdit: () => void;
}

export function GenusWateringRow({
  schedule,
  onApply,
  onEdit,
  ...position
}: GenusWateringRowProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();
  const isStacked = useIsStackedLayout();
  const { genus, plantIds, firstPlant, isSet, suggestion } = schedule;
  const name = genus ?? t('genusWatering.otherPlants');
  const intervals = isSet ? firstPlant : suggestion?.intervals;
  const details = joinDetails([
    t('plants.count', { count: plantIds.length }),
    t(`genusWatering.source.${isSet ? 'applied' : (suggestion?.source ?? 'none')}`),
  ]);

  function renderAction(): ReactElement {
    if (isSet) return <Icon name="check-circle" size={26} color="primary" />;
    if (!suggestion) {
      return (
        <IconButton
          icon="pencil-outline"
          label={joinDetails([t('bulk.intervals'), name])}
          onPress={onEdit}
        />
      );
    }
    return (
      <Button
        variant="tinted"
        tone="water"
        size="small"
        label={t('plantForm.offer.use')}
        accessibilityLabel={t('genusWatering.useFor', { genus: name })}
        onPress={onApply}
        style={styles.button}
      />
    );
  }

  return (
    <CardSegment {...position}>
      <View style={isStacked ? styles.stack : styles.line}>
        <Touchable
          aria-label={joinDetails([name, details, intervals && describeIntervals(intervals, t)])}
          accessibilityHint={t('bulk.intervals')}
          onPress={() => onEdit()}
          style={[styles.summary, !isStacked && styles.flexible]}
        >
          {!isCompact && <PlantThumbnail plant={firstPlant} size={52} />}
          <View style={styles.flexible}>
            {genus === null ? (
              <Text variant="plantName">{name}</Text>
            ) : (
              <PlantName plant={{ name, variety: null }} />
            )}
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
            {intervals && <IntervalLine intervals={intervals} />}
          </View>
        </Touchable>
        <View style={[styles.action, isStacked && styles.stackedAction]}>{renderAction()}</View>
      </View>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  stack: { paddingBottom: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
  flexible: { flex: 1 },
  intervals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, marginTop: 2 },
  interval: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  action: {
    minWidth: 56,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stackedAction: { alignSelf: 'flex-start', marginLeft: 10 },
  button: { paddingHorizontal: 14 },
});
