import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CARE_TYPE_ICONS } from '../../../constants/careTypes';
import {
  SEED_STAGE_DATE_FIELDS,
  SEED_STAGE_ICONS,
  SEED_STAGE_TONES,
  SEED_STAGES,
} from '../../../constants/seeds';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useFormatters } from '../../../hooks/useFormatters';
import { collectAccessionNumbers } from '../../../utils/domain/plants/accessionNumber';
import { getSeedStage, type SeedStage, wasSown } from '../../../utils/domain/seeds/germination';
import type { SeedBatch, SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import { describeAccessionNumbers } from '../../../utils/localization/accessionTexts';
import { describeSeedCount, describeSeedlingCount } from '../../../utils/localization/seedTexts';
import { Icon } from '../../ui/Icon';
import { RowCard } from '../../ui/layout/Card';
import { EVENT_ROW_STYLE, EventRowContent } from '../../ui/layout/EventRow';
import { Touchable } from '../../ui/Touchable';

function PlantsRow({ batch }: { batch: SeedBatch }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plants = usePlants().filter(({ seedBatchId }) => seedBatchId === batch.id);

  function openPlants(): void {
    navigation.navigate('Offspring', {
      title: t('seeds.batch'),
      source: { name: batch.name, variety: null },
      plantIds: plants.map(({ id }) => id),
    });
  }

  return (
    <Touchable onPress={openPlants} style={EVENT_ROW_STYLE}>
      <EventRowContent
        icon={CARE_TYPE_ICONS.repotting}
        tone="danger"
        title={t('plants.count', { count: plants.length })}
        description={describeAccessionNumbers(collectAccessionNumbers(plants), t) || null}
      />
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

function StageRow({ batch, stage }: { batch: SeedBatch; stage: SeedStage }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dateField = SEED_STAGE_DATE_FIELDS[stage];
  const date = batch[dateField];
  const descriptions = {
    // Once the batch is sown, `seedCount` is the number sown, which can be less than the harvest.
    stored: batch.sowingDate === null ? describeSeedCount(batch, t) : null,
    sown: describeSeedCount(batch, t),
    germinating: describeSeedlingCount(batch, t),
    finished: null,
  };
  return (
    <View accessible style={EVENT_ROW_STYLE}>
      <EventRowContent
        icon={SEED_STAGE_ICONS[stage]}
        tone={SEED_STAGE_TONES[stage]}
        title={date ? t(`seeds.events.${dateField}`) : t(`seeds.stages.${stage}`)}
        date={date ? formatDate(date) : undefined}
        description={descriptions[stage]}
      />
    </View>
  );
}

/** The batch's plants, then its dated stages and its current one, the latest first. */
export function BatchTimeline({ batch }: { batch: SeedBatchSummary }): ReactElement {
  // Without a sowing, only the row of the stage `stored` shows the seed count.
  const requiredStage = wasSown(batch) ? getSeedStage(batch) : 'stored';
  const stages = SEED_STAGES.filter(
    (stage) => stage === requiredStage || batch[SEED_STAGE_DATE_FIELDS[stage]] !== null,
  );
  return (
    <RowCard>
      {batch.plantCount > 0 && <PlantsRow batch={batch} />}
      {stages.toReversed().map((stage) => (
        <StageRow key={stage} batch={batch} stage={stage} />
      ))}
    </RowCard>
  );
}
