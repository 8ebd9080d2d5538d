import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEED_STAGE_ICONS } from '../../../constants/seeds';
import { useOpenNewPlantForm } from '../../../hooks/plants/useOpenNewPlantForm';
import { useSetBatchFinished } from '../../../hooks/seeds/useSeedBatchCommands';
import {
  getSeedStage,
  hasSeedlings,
  type SeedStage,
} from '../../../utils/domain/seeds/germination';
import type { SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import { Button, type ButtonProps } from '../../ui/Button';
import { FOOTER_BUTTON_STYLE, ButtonBar } from '../../ui/layout/ButtonBar';

/** The next steps for the batch's stage. */
export function BatchActionBar({ batch }: { batch: SeedBatchSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openNewPlantForm = useOpenNewPlantForm();
  const seedBatchId = batch.id;
  const setFinished = useSetBatchFinished(seedBatchId);

  const sow: ButtonProps = {
    icon: SEED_STAGE_ICONS.sown,
    label: t('seeds.sow'),
    onPress: () => navigation.navigate('SeedBatchStep', { seedBatchId, step: 'sow' }),
  };
  const count: ButtonProps = {
    icon: 'counter',
    label: t('seeds.countSeedlings'),
    onPress: () => navigation.navigate('SeedBatchStep', { seedBatchId, step: 'count' }),
  };
  const potUp: ButtonProps = {
    label: t('seeds.potUp'),
    onPress: () => openNewPlantForm({ seedBatchId }),
  };
  const buttonsByStage: Record<SeedStage, ButtonProps[]> = {
    stored: hasSeedlings(batch) ? [{ ...sow, variant: 'tinted' }, potUp] : [sow],
    sown: [count, { ...potUp, variant: 'tinted' }],
    germinating: [{ ...count, variant: 'tinted' }, potUp],
    finished: [{ variant: 'tinted', label: t('seeds.reopen'), onPress: () => setFinished(false) }],
  };
  return (
    <ButtonBar>
      {buttonsByStage[getSeedStage(batch)].map((button) => (
        <Button key={button.label} {...button} style={FOOTER_BUTTON_STYLE} />
      ))}
    </ButtonBar>
  );
}
