import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SEED_STAGE_ICONS, SEED_STAGE_TONES } from '../../constants/seeds';
import { getSeedStage } from '../../utils/domain/seeds/germination';
import type { SeedBatch } from '../../utils/domain/seeds/seedBatch';
import { PlantSummary, type PlantSummaryProps } from '../shared/PlantSummary';
import { Icon } from '../ui/Icon';
import { IconBadge } from '../ui/IconBadge';
import { Touchable } from '../ui/Touchable';

interface SeedBatchRowProps extends Pick<PlantSummaryProps, 'detailsPrefix' | 'details'> {
  batch: SeedBatch;
  /** The seed parent's cover. Without it, the row shows the drawing for the batch's name. */
  coverFileName?: string | null;
}

/** A row that opens the batch. */
export function SeedBatchRow({
  batch,
  coverFileName = null,
  ...props
}: SeedBatchRowProps): ReactElement {
  const navigation = useNavigation();
  const stage = getSeedStage(batch);
  return (
    <Touchable onPress={() => navigation.navigate('SeedBatch', { seedBatchId: batch.id })}>
      <PlantSummary
        {...props}
        plant={{ name: batch.name, variety: null, coverFileName }}
        thumbnailBadge={
          <IconBadge icon={SEED_STAGE_ICONS[stage]} tone={SEED_STAGE_TONES[stage]} size={26} />
        }
        accessory={<Icon name="chevron-right" size={20} color="textSecondary" />}
      />
    </Touchable>
  );
}
