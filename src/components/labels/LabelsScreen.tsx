import { useLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LETTER_REGIONS, type PaperSize } from '../../constants/labels';
import { usePrintLabels } from '../../hooks/labels/usePrintLabels';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { getSheetLayout } from '../../utils/documents/labelLayout';
import { joinDetails } from '../../utils/localization/joinDetails';
import type { RootScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { Card } from '../ui/layout/Card';
import { Screen, ScreenContent, ScreenFooter } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Section } from '../ui/layout/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { LabelPreview } from './LabelPreview';

const PREVIEW_LABEL_COUNT = 4;

export function LabelsScreen({ route }: RootScreenProps<'Labels'>): ReactElement {
  const { t } = useTranslation();
  const plants = usePlantsWithIds(route.params.plantIds);
  const [{ regionCode }] = useLocales();
  const [paperSize, setPaperSize] = useState<PaperSize>(
    LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4',
  );
  const printing = usePrintLabels();
  const pageCount = Math.ceil(plants.length / getSheetLayout(paperSize).labelsPerPage);
  return (
    <Screen>
      <ScreenHeader
        title={t('labels.title')}
        subtitle={joinDetails([
          t('labels.count', { count: plants.length }),
          t('labels.pages', { count: pageCount }),
        ])}
      />
      <ScreenContent>
        <Text color="textSecondary">{t('labels.hint')}</Text>
        <Section label={t('labels.paperSize')}>
          <SegmentedControl<PaperSize>
            options={[
              { value: 'a4', label: t('labels.a4') },
              { value: 'letter', label: t('labels.letter') },
            ]}
            value={paperSize}
            onChange={setPaperSize}
          />
        </Section>
        <Section label={t('labels.preview')}>
          <Card style={styles.previews}>
            {plants.slice(0, PREVIEW_LABEL_COUNT).map((plant) => (
              <LabelPreview key={plant.id} plant={plant} />
            ))}
            {plants.length > PREVIEW_LABEL_COUNT && (
              <Text variant="caption" color="textSecondary">
                {t('common.andMore', { count: plants.length - PREVIEW_LABEL_COUNT })}
              </Text>
            )}
          </Card>
        </Section>
      </ScreenContent>
      {!printing.isRunning ? (
        <ScreenFooter>
          <Button
            icon="printer-outline"
            label={t('labels.print')}
            onPress={() => printing.startCommand({ t, plants, paperSize, output: 'print' })}
          />
          <Button
            variant="text"
            label={t('labels.share')}
            onPress={() => printing.startCommand({ t, plants, paperSize, output: 'share' })}
          />
        </ScreenFooter>
      ) : (
        <ScreenFooter>
          <Text color="textSecondary" align="center">
            {t('labels.preparing')}
          </Text>
          <ProgressBar label={t('labels.preparing')} progressFraction={printing.progressFraction} />
          <Button variant="text" label={t('common.cancel')} onPress={printing.cancelCommand} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ previews: { alignItems: 'center', paddingHorizontal: 0 } });
