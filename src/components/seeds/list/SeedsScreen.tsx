import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SEED_STAGES } from '../../../constants/seeds';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useSeedBatchesQuery } from '../../../hooks/seeds/useSeedBatches';
import type { SeedStage } from '../../../utils/domain/seeds/germination';
import { hasParent, type SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import { createBatchSearch, groupBatchesByStage } from '../../../utils/domain/seeds/seedBatchList';
import { joinDetails } from '../../../utils/localization/joinDetails';
import type { RootScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { ScreenLoader } from '../../ui/feedback/ScreenLoader';
import { SearchField } from '../../ui/form/SearchField';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { SeedBatchList } from './SeedBatchList';

/** Fewer batches are all visible at once. */
const MIN_FILTERED_BATCH_COUNT = 7;

interface StageChipsProps {
  selectedStage: SeedStage | null;
  onChange: (stage: SeedStage | null) => void;
}

function StageChips({ selectedStage, onChange }: StageChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      {[null, ...SEED_STAGES].map((stage) => (
        <Chip
          key={stage ?? 'all'}
          role="radio"
          label={stage ? t(`seeds.stages.${stage}`) : t('seeds.allStages')}
          isSelected={stage === selectedStage}
          onPress={() => onChange(stage)}
        />
      ))}
    </ChipScroller>
  );
}

function FilteredBatches({ batches }: { batches: SeedBatchSummary[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedStage, setSelectedStage] = useState<SeedStage | null>(null);
  const searchBatches = useMemo(() => createBatchSearch(batches), [batches]);
  const groups = useMemo(
    () =>
      groupBatchesByStage(searchBatches(query)).filter(
        ({ stage }) => !selectedStage || stage === selectedStage,
      ),
    [searchBatches, query, selectedStage],
  );
  const hasFilter = query !== '' || selectedStage !== null;

  function clearFilters(): void {
    setQuery('');
    setSelectedStage(null);
  }

  return (
    <>
      {(hasFilter || batches.length >= MIN_FILTERED_BATCH_COUNT) && (
        <View style={styles.filters}>
          <SearchField
            placeholder={t('seeds.searchPlaceholder')}
            value={query}
            onChangeText={setQuery}
          />
          <StageChips selectedStage={selectedStage} onChange={setSelectedStage} />
        </View>
      )}
      {groups.length > 0 ? (
        <SeedBatchList groups={groups} filterKey={`${selectedStage} ${query}`} />
      ) : (
        <EmptyState
          growthForm="seedling"
          title={t('seeds.noResultsTitle')}
          message={t('seeds.noResultsMessage')}
        >
          <Button variant="tinted" label={t('plants.clearFilters')} onPress={clearFilters} />
        </EmptyState>
      )}
    </>
  );
}

/** The seed batches by stage: all of them, or those of one parent. */
export function SeedsScreen({ navigation, route }: RootScreenProps<'Seeds'>): ReactElement {
  const { t } = useTranslation();
  const parent = route.params?.parent;
  const query = useSeedBatchesQuery();
  const batches = useMemo(
    () => query.data?.filter((batch) => !parent || hasParent(batch, parent.id)) ?? [],
    [query.data, parent],
  );
  const subtitle = joinDetails([
    t('seeds.batchCount', { count: batches.length }),
    parent?.fullName,
  ]);

  function openNewBatchForm(): void {
    navigation.navigate('SeedBatchForm', {});
  }

  return (
    <ScreenLoader title={t('seeds.title')} queries={[query]}>
      <Screen>
        <ScreenHeader
          title={t('seeds.title')}
          subtitle={batches.length > 0 ? subtitle : undefined}
          trailing={
            !parent && (
              <IconButton
                variant="filled"
                icon="plus"
                label={t('seeds.new')}
                onPress={openNewBatchForm}
              />
            )
          }
        />
        {batches.length > 0 ? (
          <FilteredBatches batches={batches} />
        ) : (
          <EmptyState
            growthForm="seedling"
            title={t('seeds.emptyTitle')}
            message={t('seeds.emptyMessage')}
          >
            <Button icon="plus" label={t('seeds.add')} onPress={openNewBatchForm} />
          </EmptyState>
        )}
      </Screen>
    </ScreenLoader>
  );
}

const styles = StyleSheet.create({ filters: { gap: 4, paddingHorizontal: SCREEN_MARGIN } });
