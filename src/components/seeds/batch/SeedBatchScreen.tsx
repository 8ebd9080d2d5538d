import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SEED_STAGE_ICONS } from '../../../constants/seeds';
import { SCREEN_MARGIN } from '../../../constants/theme';
import { useSetBatchFinished } from '../../../hooks/seeds/useSeedBatchCommands';
import { getSeedStage, wasSown } from '../../../utils/domain/seeds/germination';
import type { SeedBatchSummary } from '../../../utils/domain/seeds/seedBatch';
import type { RootScreenProps } from '../../navigation/routes';
import { PlantName } from '../../shared/PlantName';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Card, RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { Section } from '../../ui/layout/Section';
import { Text } from '../../ui/Text';
import { SeedBatchLoader } from '../SeedBatchLoader';
import { BatchActionBar } from './BatchActionBar';
import { BatchTimeline } from './BatchTimeline';
import { GerminationCard } from './GerminationCard';
import { ParentTiles } from './ParentTiles';

function SeedBatchDetail({ batch }: { batch: SeedBatchSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setFinished = useSetBatchFinished(batch.id);
  const { name, location, fieldNumber, seller, notes } = batch;
  const stage = getSeedStage(batch);
  return (
    <Screen>
      <ScreenHeader
        title={t('seeds.batch')}
        subtitle={location ?? undefined}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('seeds.edit')}
            onPress={() => navigation.navigate('SeedBatchForm', { seedBatchId: batch.id })}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <PlantName
          selectable
          plant={{ name, variety: null }}
          variant="headline"
          role="heading"
          numberOfLines={0}
        />
        <ParentTiles batch={batch} />
        {wasSown(batch) && <GerminationCard batch={batch} />}
        <BatchTimeline batch={batch} />
        {(fieldNumber !== null || seller !== null) && (
          <RowCard>
            {fieldNumber !== null && (
              <ListRow label={t('fields.fieldNumber')} value={fieldNumber} />
            )}
            {seller !== null && <ListRow label={t('fields.seller')} value={seller} />}
          </RowCard>
        )}
        {notes !== null && (
          <Section label={t('fields.notes')}>
            <Card>
              <Text selectable>{notes}</Text>
            </Card>
          </Section>
        )}
        {stage !== 'finished' && (
          <Button
            variant="text"
            icon={SEED_STAGE_ICONS.finished}
            label={t('seeds.finish')}
            onPress={() => setFinished(true)}
          />
        )}
      </ScrollView>
      <BatchActionBar batch={batch} />
    </Screen>
  );
}

export function SeedBatchScreen({ route }: RootScreenProps<'SeedBatch'>): ReactElement {
  const { t } = useTranslation();
  return (
    <SeedBatchLoader title={t('seeds.batch')} seedBatchId={route.params.seedBatchId}>
      {(batch) => <SeedBatchDetail batch={batch} />}
    </SeedBatchLoader>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
