import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEED_STAGE_DATE_FIELDS, SEED_STAGE_TONES } from '../../../constants/seeds';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import { getSeedStage } from '../../../utils/domain/seeds/germination';
import type { SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import type { SeedStageGroup } from '../../../utils/domain/seeds/seedBatchList';
import { joinDetails } from '../../../utils/localization/joinDetails';
import {
  describeGerminationRate,
  describeSeedCount,
  describeSeedlingCount,
} from '../../../utils/localization/seedTexts';
import { Badge } from '../../ui/Badge';
import { CardSegment, getSegmentPosition, type SegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { SectionHeader } from '../../ui/layout/Section';
import { SeedBatchRow } from '../SeedBatchRow';

type SeedListItem =
  | { type: 'heading'; key: string; group: SeedStageGroup }
  | { type: 'row'; key: string; batch: SeedBatchSummary; position: SegmentPosition };

function createListItems(group: SeedStageGroup): SeedListItem[] {
  const { stage, batches } = group;
  const rows = batches.map((batch, index): SeedListItem => {
    return {
      type: 'row',
      key: batch.id,
      batch,
      position: getSegmentPosition(index, batches.length),
    };
  });
  return [{ type: 'heading', key: stage, group }, ...rows];
}

function StageHeading({ stage, batches }: SeedStageGroup): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionHeader title={t(`seeds.stages.${stage}`)} count={batches.length} />
    </View>
  );
}

interface BatchCellProps extends SegmentPosition {
  batch: SeedBatchSummary;
}

const BatchCell = memo(function BatchCell({ batch, ...position }: BatchCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const stage = getSeedStage(batch);
  const stageDate = batch[SEED_STAGE_DATE_FIELDS[stage]];
  const result =
    describeGerminationRate(batch, t) ??
    describeSeedlingCount(batch, t) ??
    describeSeedCount(batch, t);
  return (
    <CardSegment {...position}>
      <SeedBatchRow
        batch={batch}
        detailsPrefix={result !== null && <Badge label={result} tone={SEED_STAGE_TONES[stage]} />}
        details={joinDetails([
          stageDate && formatDate(stageDate, 'dayMonth'),
          batch.fieldNumber,
          batch.location,
        ])}
      />
    </CardSegment>
  );
});

interface SeedBatchListProps {
  groups: SeedStageGroup[];
  /** When it changes, the list returns to its top. */
  filterKey: string;
}

export function SeedBatchList({ groups, filterKey }: SeedBatchListProps): ReactElement {
  const items = useMemo(() => groups.flatMap(createListItems), [groups]);
  const listRef = useRef<FlashListRef<SeedListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  function renderItem(item: SeedListItem): ReactElement {
    if (item.type === 'heading') return <StageHeading {...item.group} />;
    return <BatchCell batch={item.batch} {...item.position} />;
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderItem(item)}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 } });
