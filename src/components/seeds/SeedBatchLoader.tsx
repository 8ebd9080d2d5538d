import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlantsQuery } from '../../hooks/plants/usePlants';
import { useSeedBatchesQuery } from '../../hooks/seeds/useSeedBatches';
import type { SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import { EmptyState } from '../ui/feedback/EmptyState';
import { ScreenLoader } from '../ui/feedback/ScreenLoader';
import { Screen } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';

interface SeedBatchLoaderProps {
  title: string;
  seedBatchId: string;
  children: (batch: SeedBatchSummary) => ReactElement;
}

function DeletedBatchScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={title} />
      <EmptyState
        icon="seed-off-outline"
        tone="neutral"
        title={t('seeds.deletedTitle')}
        message={t('errors.recordNotFound')}
      />
    </Screen>
  );
}

/** Renders a screen for one batch, or its loading, error or deleted state. */
export function SeedBatchLoader({
  title,
  seedBatchId,
  children,
}: SeedBatchLoaderProps): ReactElement {
  const batchesQuery = useSeedBatchesQuery();
  const plantsQuery = usePlantsQuery();
  const batch = batchesQuery.data?.find(({ id }) => id === seedBatchId);
  return (
    <ScreenLoader title={title} queries={[batchesQuery, plantsQuery]}>
      {batch ? children(batch) : <DeletedBatchScreen title={title} />}
    </ScreenLoader>
  );
}
