import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEED_STAGE_ICONS, SEED_STAGE_TONES } from '../../constants/seeds';
import { useSeedBatchParents } from '../../hooks/seeds/useSeedBatches';
import { getSeedStage } from '../../utils/domain/seeds/germination';
import type { SeedBatch } from '../../utils/domain/seeds/seedBatch';
import { describeParentNumbers } from '../../utils/localization/accessionTexts';
import { joinDetails } from '../../utils/localization/joinDetails';
import { PlantSummary, type PlantSummaryProps } from '../shared/PlantSummary';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Touchable } from '../ui/Touchable';

interface SeedBatchRowProps extends Pick<PlantSummaryProps, 'detailsPrefix'> {
  batch: SeedBatch;
  details: string;
}

/** A row that opens the batch. The parents' numbers distinguish crosses that have one name. */
export function SeedBatchRow({ batch, details, detailsPrefix }: SeedBatchRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const parents = useSeedBatchParents(batch);
  const coverFileName = parents.seedParent?.coverFileName ?? null;
  const stage = getSeedStage(batch);
  return (
    <Touchable onPress={() => navigation.navigate('SeedBatch', { seedBatchId: batch.id })}>
      <PlantSummary
        plant={{ name: batch.name, variety: null, coverFileName }}
        detailsPrefix={detailsPrefix}
        details={joinDetails([describeParentNumbers(parents, t), details])}
        thumbnailBadge={
          <IconBadge icon={SEED_STAGE_ICONS[stage]} tone={SEED_STAGE_TONES[stage]} size={26} />
        }
        accessory={<Icon name="chevron-right" size={20} color="textSecondary" />}
      />
    </Touchable>
  );
}
