import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLabelSheetFormat } from '../../hooks/labels/useLabelSheetFormat';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { usePrintLabels } from '../../hooks/printing/usePrinting';
import { getSheetLayout } from '../../utils/documents/labelLayout';
import { filterPlantsToPrint } from '../../utils/documents/printedPlants';
import { joinDetails } from '../../utils/localization/joinDetails';
import type { RootScreenProps } from '../navigation/routes';
import { PrintFooter } from '../printing/PrintFooter';
import { Notice } from '../ui/feedback/Notice';
import { Card } from '../ui/layout/Card';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ScreenHeader } from '../ui/layout/ScreenHeader';
import { Section } from '../ui/layout/Section';
import { Text } from '../ui/Text';
import { LabelPreview } from './LabelPreview';
import { SheetFormatFields } from './SheetFormatFields';

const PREVIEW_LABEL_COUNT = 4;

export function LabelsScreen({ route }: RootScreenProps<'Labels'>): ReactElement {
  const { t } = useTranslation();
  const selectedPlants = usePlantsWithIds(route.params.plantIds);
  const plants = useMemo(() => filterPlantsToPrint(selectedPlants), [selectedPlants]);
  const excludedPlantCount = selectedPlants.length - plants.length;
  const sheetFormat = useLabelSheetFormat();
  const printCommand = usePrintLabels();
  const pageCount = Math.ceil(plants.length / getSheetLayout(sheetFormat).labelsPerPage);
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
        <Text color="textSecondary">
          {t(Platform.OS === 'android' ? 'labels.androidHint' : 'labels.hint')}
        </Text>
        {excludedPlantCount > 0 && (
          <Notice
            icon="information-outline"
            tone="neutral"
            title={t('labels.excluded', { count: excludedPlantCount })}
          />
        )}
        <SheetFormatFields />
        <Section label={t('common.preview')}>
          <Card style={styles.previews}>
            {plants.slice(0, PREVIEW_LABEL_COUNT).map((plant) => (
              <LabelPreview key={plant.id} plant={plant} labelSize={sheetFormat.labelSize} />
            ))}
            {plants.length > PREVIEW_LABEL_COUNT && (
              <Text variant="caption" color="textSecondary">
                {t('common.andMore', { count: plants.length - PREVIEW_LABEL_COUNT })}
              </Text>
            )}
          </Card>
        </Section>
      </ScreenContent>
      <PrintFooter
        printCommand={printCommand}
        progressLabel={t('labels.preparing')}
        onStart={(output) => printCommand.startCommand({ t, plants, sheetFormat, output })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ previews: { alignItems: 'center', paddingHorizontal: 0 } });
