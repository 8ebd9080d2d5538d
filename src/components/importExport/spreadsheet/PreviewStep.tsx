import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetChoices } from '../../../hooks/importExport/useSheetChoices';
import { useSheetPreview } from '../../../hooks/importExport/useSpreadsheetImport';
import { usePlantCapacity } from '../../../hooks/purchase/usePlantCapacity';
import type { ImportMode } from '../../../utils/importExport/importPlan';
import type { Spreadsheet } from '../../../utils/importExport/spreadsheet/spreadsheet';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { ScreenContent, ScreenFooter } from '../../ui/layout/Screen';
import { DateOrderChoice } from '../DateOrderChoice';
import { ImportFailureView } from '../ImportFailureView';
import { PlantLimitNotice } from '../PlantLimitNotice';
import { SkippedRecordList } from '../SkippedRecordList';
import { TaskProgressView } from '../TaskProgressView';
import { PreviewPlants } from './PreviewPlants';
import { StepTitle } from './StepTitle';

interface PreviewStepProps {
  spreadsheet: Spreadsheet;
  choices: SheetChoices;
  encodingChoice: ReactNode;
  isRereading: boolean;
  onImport: (mode: ImportMode) => void;
}

export function PreviewStep({
  spreadsheet,
  choices,
  encodingChoice,
  isRereading,
  onImport,
}: PreviewStepProps): ReactElement {
  const { sheetImport, dateAmbiguity, setDateOrder } = choices;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: preview, error, isFetching, refetch } = useSheetPreview(spreadsheet, sheetImport);
  const capacityQuery = usePlantCapacity();

  if (error) return <ImportFailureView error={error} onRetry={() => void refetch()} />;
  if (!preview)
    return (
      <TaskProgressView
        title={t('spreadsheet.preview.preparing')}
        onCancel={() => navigation.goBack()}
      />
    );
  if (!capacityQuery.data) return <QueryFallback query={capacityQuery} />;

  const { plants, skippedRecords } = preview.plan;
  const ownedPlantCount = preview.ownedPlants.length;
  const isUpdating = isRereading || isFetching;
  const addedPlantCount = Math.min(plants.length, capacityQuery.data.remainingCapacity);
  return (
    <>
      <ScreenContent>
        {plants.length > 0 ? (
          <StepTitle
            title={t('spreadsheet.preview.title', { count: plants.length })}
            message={t('archive.import.message')}
          />
        ) : (
          <StepTitle
            title={t('spreadsheet.preview.emptyTitle')}
            message={t('spreadsheet.preview.emptyMessage')}
          />
        )}
        <PlantLimitNotice skippedPlantCount={plants.length - addedPlantCount} />
        {ownedPlantCount > 0 && (
          <Notice
            icon="content-copy"
            tone="warning"
            title={t('spreadsheet.preview.ownedTitle', { count: ownedPlantCount })}
            message={t('spreadsheet.preview.ownedMessage')}
          />
        )}
        {encodingChoice}
        {dateAmbiguity && (
          <DateOrderChoice
            ambiguity={dateAmbiguity}
            value={sheetImport.dateOrder}
            onChange={setDateOrder}
          />
        )}
        <PreviewPlants plants={plants} />
        <SkippedRecordList
          title={t('archive.result.willBeSkipped')}
          skippedRecords={skippedRecords}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={
            addedPlantCount > 0
              ? t('spreadsheet.preview.import', { count: addedPlantCount })
              : t('archive.import.start')
          }
          isDisabled={addedPlantCount === 0}
          isBusy={isUpdating}
          onPress={() => onImport('all')}
        />
        {ownedPlantCount > 0 && ownedPlantCount < plants.length && (
          <Button
            variant="tinted"
            label={t('archive.import.addOnlyNew')}
            isDisabled={addedPlantCount === 0 || isUpdating}
            onPress={() => onImport('onlyNew')}
          />
        )}
      </ScreenFooter>
    </>
  );
}
