import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../../constants/tables/textEncodings';

import type { SheetChoices } from '../../../hooks/importExport/useSheetChoices';
import {
  type ImportSheetInput,
  useSheetPreview,
} from '../../../hooks/importExport/useSpreadsheetImport';
import { usePlantCapacity } from '../../../hooks/purchase/usePlantCapacity';
import type { ImportPlan } from '../../../utils/importExport/importPlan';
import type { Spreadsheet } from '../../../utils/importExport/spreadsheet/spreadsheet';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { ScreenContent } from '../../ui/layout/Screen';
import { DateOrderChoice } from '../DateOrderChoice';
import { EncodingChoice } from '../EncodingChoice';
import { ImportFailureView } from '../ImportFailureView';
import { PlantLimitNotice } from '../PlantLimitNotice';
import { SkippedRecordList } from '../SkippedRecordList';
import { TaskProgressView } from '../TaskProgressView';
import { OwnedRowsNotice } from './OwnedRowsNotice';
import { PreviewFooter } from './PreviewFooter';
import { PreviewPlants } from './PreviewPlants';
import { StepTitle } from './StepTitle';
import { WishlistNotice } from './WishlistNotice';

interface PreviewStepProps {
  spreadsheet: Spreadsheet;
  choices: SheetChoices;
  isRereading: boolean;
  onEncodingChange: (encoding: TextEncoding) => void;
  onImport: (input: ImportSheetInput) => void;
}

function PreviewTitle({ plan }: { plan: ImportPlan }): ReactElement {
  const { t } = useTranslation();
  const plantCount = plan.plants.length;
  const presentWishes = plan.skippedRecords.filter(({ reason }) => reason === 'wishAlreadyPresent');
  const wishCount = plan.wishlistItems.length + presentWishes.length;
  if (plantCount + wishCount === 0) {
    return (
      <StepTitle
        title={t('plants.noResultsTitle')}
        message={t('spreadsheet.preview.emptyMessage')}
      />
    );
  }
  const title =
    plantCount > 0
      ? t('spreadsheet.preview.title', { count: plantCount })
      : t('spreadsheet.preview.wishesFound', { count: wishCount });
  return <StepTitle title={title} message={t('archive.import.message')} />;
}

export function PreviewStep({
  spreadsheet,
  choices,
  isRereading,
  onEncodingChange,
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

  const { plants, wishlistItems, skippedRecords } = preview.plan;
  const { ownedRows } = preview;
  const { remainingCapacity } = capacityQuery.data;
  const hasOwnedRows = ownedRows.length > 0;
  const ownedRecords = new Set(ownedRows.map(({ record }) => record));
  const newPlants = plants.filter(({ record }) => !ownedRecords.has(record));
  const newPlantCount = newPlants.length;
  const addedPlantCounts = {
    all: Math.min(plants.length, remainingCapacity),
    onlyNew: Math.min(newPlantCount, remainingCapacity),
  };
  return (
    <>
      <ScreenContent>
        <PreviewTitle plan={preview.plan} />
        <PlantLimitNotice
          skippedPlantCount={plants.length - addedPlantCounts.all}
          skippedNewPlantCount={hasOwnedRows ? newPlantCount - addedPlantCounts.onlyNew : undefined}
        />
        <OwnedRowsNotice ownedRows={ownedRows} />
        {spreadsheet.encodingAmbiguity && (
          <EncodingChoice
            ambiguity={spreadsheet.encodingAmbiguity}
            isBusy={isRereading}
            onChange={onEncodingChange}
          />
        )}
        {dateAmbiguity && (
          <DateOrderChoice
            ambiguity={dateAmbiguity}
            value={sheetImport.dateOrder}
            onChange={setDateOrder}
          />
        )}
        <WishlistNotice wishlistItems={wishlistItems} />
        <PreviewPlants plants={newPlants} />
        <SkippedRecordList
          title={t('archive.result.willBeSkipped')}
          skippedRecords={skippedRecords}
        />
      </ScreenContent>
      <PreviewFooter
        addedPlantCounts={addedPlantCounts}
        hasOwnedRows={hasOwnedRows}
        hasWishes={wishlistItems.length > 0}
        isUpdating={isRereading || isFetching}
        onImport={(mode) => onImport({ ...preview, mode })}
      />
    </>
  );
}
