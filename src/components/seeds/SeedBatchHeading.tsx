import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSeedBatchParents } from '../../hooks/seeds/useSeedBatches';
import type { SeedBatchSummary } from '../../utils/domain/seeds/seedBatch';
import { describeBatchCounts } from '../../utils/localization/seedTexts';
import { PlantSummary } from '../shared/PlantSummary';

/** Names the batch that a form acts on, with its counts. */
export function SeedBatchHeading({ batch }: { batch: SeedBatchSummary }): ReactElement {
  const { t } = useTranslation();
  const { seedParent } = useSeedBatchParents(batch);
  return (
    <PlantSummary
      plant={{ name: batch.name, variety: null, coverFileName: seedParent?.coverFileName ?? null }}
      details={describeBatchCounts(batch, t) || t('seeds.batch')}
    />
  );
}
