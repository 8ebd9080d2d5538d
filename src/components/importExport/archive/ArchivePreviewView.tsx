import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import { useAvailableByteCount } from '../../../hooks/importExport/useAvailableByteCount';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLocalDate } from '../../../hooks/useLocalDate';
import { hasRecords } from '../../../utils/importExport/archive/format/archiveTables';
import type { ImportTarget } from '../../../utils/importExport/archive/planning/filterImportPlan';
import type { ArchivePreview } from '../../../utils/importExport/archive/planning/planArchive';
import { summarizePlan } from '../../../utils/importExport/archive/planning/summarizePlan';
import type { DateOrder } from '../../../utils/importExport/cells/parseDateCell';
import type { ImportMode } from '../../../utils/importExport/importPlan';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/feedback/Notice';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { ActionBar, ScreenContent } from '../../ui/layout/Screen';
import { DateOrderChoice } from '../DateOrderChoice';
import { EncodingChoice } from '../EncodingChoice';
import { LowSpaceNotice } from '../LowSpaceNotice';
import { PlantLimitNotice } from '../PlantLimitNotice';
import { RecordCounts } from '../RecordCounts';
import { SkippedRecordList } from '../SkippedRecordList';
import { StepHeading } from '../StepHeading';

interface ArchivePreviewViewProps {
  preview: ArchivePreview;
  target: ImportTarget;
  /** Differs from that of `preview` while the archive is reread in the new order. */
  dateOrder: DateOrder;
  /** True while `preview` predates the user's latest choice. */
  isRereading: boolean;
  onDateOrderChange: (dateOrder: DateOrder) => void;
  onEncodingChange: (encoding: TextEncoding) => void;
  onImport: (mode: ImportMode) => void;
}

export function ArchivePreviewView({
  preview,
  target,
  dateOrder,
  isRereading,
  onDateOrderChange,
  onEncodingChange,
  onImport,
}: ArchivePreviewViewProps): ReactElement {
  const { recordCounts, dateAmbiguity, encodingAmbiguity } = preview;
  const { manifest } = preview.source;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const availableByteCount = useAvailableByteCount();
  const exportDate = useLocalDate(manifest.exportedAt);
  const summary = useMemo(() => summarizePlan(preview, target), [preview, target]);
  const { presentPlantCount, presentSeedBatchCount, relinkedPlantCount } = summary;
  const isEmpty = !hasRecords(recordCounts);
  const isDisabled = isEmpty || isRereading;

  function getMessage(): string {
    if (summary.canRestoreBreedingLinks) return t('archive.import.restoreLinksMessage');
    return relinkedPlantCount > 0
      ? t('archive.import.relinkMessage', { count: relinkedPlantCount })
      : t('archive.import.message');
  }

  return (
    <>
      <ScreenContent>
        <StepHeading
          icon="tray-arrow-down"
          title={isEmpty ? t('archive.import.emptyTitle') : t('archive.import.title')}
          message={getMessage()}
        />
        <RecordCounts counts={recordCounts} />
        <PlantLimitNotice
          skippedPlantCount={summary.overLimitPlantCount}
          skippedNewPlantCount={presentPlantCount > 0 ? summary.overLimitNewPlantCount : undefined}
        />
        {encodingAmbiguity && (
          <EncodingChoice
            ambiguity={encodingAmbiguity}
            isBusy={isRereading}
            onChange={onEncodingChange}
          />
        )}
        {dateAmbiguity && (
          <DateOrderChoice
            ambiguity={dateAmbiguity}
            value={dateOrder}
            onChange={onDateOrderChange}
          />
        )}
        {!manifest.includesPhotos && (
          <Notice
            icon="image-off-outline"
            tone="warning"
            title={t('archive.import.withoutPhotosTitle')}
            message={t('archive.import.withoutPhotosMessage')}
          />
        )}
        {presentPlantCount > 0 && (
          <Notice
            icon="content-copy"
            tone="warning"
            title={t('archive.import.presentTitle', { count: presentPlantCount })}
            message={t('archive.import.presentMessage')}
          />
        )}
        {presentSeedBatchCount > 0 && (
          <Notice
            icon="content-copy"
            tone="warning"
            title={t('archive.skipReasons.seedBatchAlreadyPresent', {
              count: presentSeedBatchCount,
            })}
            message={t('archive.import.presentSeedBatchesMessage')}
          />
        )}
        <LowSpaceNotice
          requiredByteCount={summary.photoByteSize}
          availableByteCount={availableByteCount}
        />
        {exportDate && (
          <RowCard>
            <ListRow
              icon="history"
              label={t('archive.import.exportDate')}
              value={formatDate(exportDate)}
            />
          </RowCard>
        )}
        <SkippedRecordList
          title={t('archive.result.willBeSkipped')}
          skippedRecords={summary.skippedRecords}
        />
      </ScreenContent>
      <ActionBar>
        {presentPlantCount + presentSeedBatchCount > 0 ? (
          <>
            <Button
              label={t('archive.import.addOnlyNew')}
              isDisabled={isDisabled}
              onPress={() => onImport('onlyNew')}
            />
            <Button
              variant="tinted"
              label={t('archive.import.addAll')}
              isDisabled={isDisabled}
              onPress={() => onImport('all')}
            />
          </>
        ) : (
          <Button
            label={t('archive.import.start')}
            isDisabled={isDisabled}
            onPress={() => onImport('all')}
          />
        )}
      </ActionBar>
    </>
  );
}
