import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportSummary } from '../../../hooks/importExport/useArchiveExport';
import { useAvailableByteCount } from '../../../hooks/importExport/useAvailableByteCount';
import { useLastBackupText } from '../../../hooks/importExport/useBackupStatus';
import { useByteSizeFormatter } from '../../../hooks/importExport/useByteSizeFormatter';
import { hasRecords } from '../../../utils/importExport/archive/format/archiveTables';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { ActionBar, ScreenContent } from '../../ui/layout/Screen';
import { LowSpaceNotice } from '../LowSpaceNotice';
import { RecordCounts } from '../RecordCounts';
import { StepHeading } from '../StepHeading';

interface ExportSummaryViewProps {
  onExport: (options: { includesPhotos: boolean }) => void;
}

/** The first step of an export: what the file will hold, and its size. */
export function ExportSummaryView({ onExport }: ExportSummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const formatByteSize = useByteSizeFormatter();
  const lastBackupText = useLastBackupText();
  const availableByteCount = useAvailableByteCount();
  const summaryQuery = useExportSummary();

  if (!summaryQuery.data) return <QueryFallback query={summaryQuery} />;
  const { recordCounts, estimatedByteSize } = summaryQuery.data;
  if (!hasRecords(recordCounts)) {
    return (
      <ScreenContent>
        <EmptyState
          title={t('archive.export.emptyTitle')}
          message={t('archive.export.emptyMessage')}
        />
      </ScreenContent>
    );
  }

  const shouldOfferNoPhotos = recordCounts.photos > 0 && estimatedByteSize > availableByteCount;
  return (
    <>
      <ScreenContent>
        <StepHeading
          icon="tray-arrow-up"
          title={t('archive.export.title')}
          message={t('archive.export.message')}
        />
        <LowSpaceNotice
          requiredByteCount={estimatedByteSize}
          availableByteCount={availableByteCount}
        />
        <RecordCounts counts={recordCounts} />
        <RowCard>
          <ListRow
            icon="folder-zip-outline"
            label={t('archive.export.size')}
            value={t('archive.export.estimatedSize', { size: formatByteSize(estimatedByteSize) })}
          />
          <ListRow icon="history" label={lastBackupText} />
        </RowCard>
      </ScreenContent>
      <ActionBar>
        {shouldOfferNoPhotos ? (
          <>
            <Button
              label={t('archive.export.startWithoutPhotos')}
              onPress={() => onExport({ includesPhotos: false })}
            />
            <Button
              variant="text"
              label={t('archive.export.startAnyway')}
              onPress={() => onExport({ includesPhotos: true })}
            />
          </>
        ) : (
          <Button
            label={t('archive.export.start')}
            onPress={() => onExport({ includesPhotos: true })}
          />
        )}
      </ActionBar>
    </>
  );
}
