import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import {
  useArchivePreview,
  useImportArchive,
  useImportTarget,
} from '../../../hooks/importExport/useArchiveImport';
import { useDocumentCleanup } from '../../../hooks/importExport/useDocumentCleanup';
import type { DateOrder } from '../../../utils/importExport/cells/parseDateCell';
import type { RootScreenProps } from '../../navigation/routes';
import { QueryFallback } from '../../ui/feedback/QueryStates';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ImportFailureView } from '../ImportFailureView';
import { ImportResultView } from '../ImportResultView';
import { TaskProgressView } from '../TaskProgressView';
import { ArchivePreviewView } from './ArchivePreviewView';

function ImportArchiveStep({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenDateOrder, setChosenDateOrder] = useState<DateOrder>();
  const [chosenEncoding, setChosenEncoding] = useState<TextEncoding>();
  const [readFraction, setReadFraction] = useState<number>();
  const previewQuery = useArchivePreview(uri, chosenDateOrder, chosenEncoding, setReadFraction);
  const targetQuery = useImportTarget();
  const { startCommand, cancelCommand, resetCommand, isRunning, progressFraction, result, error } =
    useImportArchive();
  const preview = previewQuery.data;

  if (result) return <ImportResultView result={result} />;
  if (error) return <ImportFailureView error={error} onRetry={resetCommand} />;
  if (isRunning) {
    return (
      <TaskProgressView
        title={t('archive.import.running')}
        progressFraction={progressFraction}
        onCancel={cancelCommand}
      />
    );
  }
  if (previewQuery.error) {
    return (
      <ImportFailureView error={previewQuery.error} onRetry={() => void previewQuery.refetch()} />
    );
  }
  if (!preview) {
    return (
      <TaskProgressView
        title={t('archive.import.reading')}
        progressFraction={readFraction}
        onCancel={() => navigation.goBack()}
      />
    );
  }
  if (!targetQuery.data) return <QueryFallback query={targetQuery} />;
  return (
    <ArchivePreviewView
      preview={preview}
      target={targetQuery.data}
      dateOrder={chosenDateOrder ?? preview.source.parsingContext.dateOrder}
      isRereading={previewQuery.isPlaceholderData}
      onDateOrderChange={setChosenDateOrder}
      onEncodingChange={setChosenEncoding}
      onImport={(mode) => startCommand({ uri, preview, mode })}
    />
  );
}

export function ImportArchiveScreen({ route }: RootScreenProps<'ImportArchive'>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation();
  useDocumentCleanup(document);
  return (
    <Screen>
      <ScreenHeader title={t('archive.settings.importArchive')} subtitle={document.fileName} />
      <ImportArchiveStep uri={document.uri} />
    </Screen>
  );
}
