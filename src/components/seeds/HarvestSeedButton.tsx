import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSeedBatches } from '../../hooks/seeds/useSeedBatches';
import type { CareLog } from '../../utils/domain/care/careLog';
import { findHarvestedBatch } from '../../utils/domain/seeds/harvest';
import { Chip } from '../ui/Chip';

/** Starts a batch from a pollination log. A second chip opens the batch already harvested. */
export function HarvestSeedButton({ careLog }: { careLog: CareLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batch = findHarvestedBatch(useSeedBatches(), careLog);
  const cross = { seedParentId: careLog.plantId, pollenParentId: careLog.pollenPlantId };
  return (
    <View style={styles.chips}>
      <Chip
        tone="flower"
        icon="seed-outline"
        label={t('seeds.harvest')}
        onPress={() => navigation.navigate('SeedBatchForm', { cross })}
      />
      {batch && (
        <Chip
          icon="sprout-outline"
          label={t('seeds.batch')}
          onPress={() => navigation.navigate('SeedBatch', { seedBatchId: batch.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
