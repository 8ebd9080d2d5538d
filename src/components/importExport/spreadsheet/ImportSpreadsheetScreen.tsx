import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextEncoding } from '../../../constants/tables/textEncodings';
import { useDocumentCleanup } from '../../../hooks/importExport/useDocumentCleanup';
import { useSpreadsheet } from '../../../hooks/importExport/useSpreadsheetImport';
import type { PickedDocument } from '../../../utils/services/DocumentPicker';
import type { RootScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { ImportFailureView } from '../ImportFailureView';
import { TaskProgressView } from '../TaskProgressView';
import { SpreadsheetSteps } from './SpreadsheetSteps';

function SpreadsheetLoader({ document }: { document: PickedDocument }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [encoding, setEncoding] = useState<TextEncoding>();
  const {
    data: spreadsheet,
    error,
    isPlaceholderData,
    refetch,
  } = useSpreadsheet(document, encoding);

  if (error) return <ImportFailureView error={error} onRetry={() => void refetch()} />;
  if (!spreadsheet) {
    return (
      <TaskProgressView title={t('archive.import.reading')} onCancel={() => navigation.goBack()} />
    );
  }
  return (
    <SpreadsheetSteps
      spreadsheet={spreadsheet}
      isRereading={isPlaceholderData}
      onEncodingChange={setEncoding}
    />
  );
}

export function ImportSpreadsheetScreen({
  route,
}: RootScreenProps<'ImportSpreadsheet'>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation();
  useDocumentCleanup(document);
  return (
    <Screen>
      <ScreenHeader title={t('archive.settings.importSpreadsheet')} subtitle={document.fileName} />
      <SpreadsheetLoader document={document} />
    </Screen>
  );
}
