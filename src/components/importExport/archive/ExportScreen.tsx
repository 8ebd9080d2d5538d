import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportArchive } from '../../../hooks/importExport/useArchiveExport';
import { hasErrorCode } from '../../../utils/domain/errors';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { TaskFailureView } from '../TaskFailureView';
import { TaskProgressView } from '../TaskProgressView';
import { ExportReadyView } from './ExportReadyView';
import { ExportSummaryView } from './ExportSummaryView';

function ExportStep(): ReactElement {
  const { t } = useTranslation();
  const { startCommand, cancelCommand, resetCommand, isRunning, progressFraction, result, error } =
    useExportArchive();

  if (result) return <ExportReadyView archive={result} />;
  if (isRunning) {
    return (
      <TaskProgressView
        title={t('archive.export.running')}
        progressFraction={progressFraction}
        onCancel={cancelCommand}
      />
    );
  }
  if (error) {
    return (
      <TaskFailureView error={error} title={t('archive.export.failedTitle')}>
        <Button label={t('common.retry')} onPress={resetCommand} />
        {hasErrorCode(error, 'storageFull') && (
          <Button
            variant="text"
            label={t('archive.export.startWithoutPhotos')}
            onPress={() => startCommand({ includesPhotos: false })}
          />
        )}
      </TaskFailureView>
    );
  }
  return <ExportSummaryView onExport={startCommand} />;
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('archive.settings.export')} />
      <ExportStep />
    </Screen>
  );
}
