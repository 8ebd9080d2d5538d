import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFilePicker } from '../../hooks/importExport/useImportFilePicker';
import { ImportRefusalError } from '../../utils/importExport/ImportRefusalError';
import type { RootScreenProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { IMPORT_ROUTES } from './importRoutes';
import { TaskFailureView } from './TaskFailureView';

interface ImportFailureViewProps {
  error: unknown;
  /** Offered unless `error` is a refusal, which the same file would cause again. */
  onRetry: () => void;
}

export function ImportFailureView({ error, onRetry }: ImportFailureViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'ImportArchive'>['navigation']>();
  const picker = useImportFilePicker(({ fileType, document }) =>
    navigation.replace(IMPORT_ROUTES[fileType], { document }),
  );
  return (
    <TaskFailureView error={error} title={t('archive.import.failedTitle')}>
      {error instanceof ImportRefusalError ? (
        <Button
          label={t('archive.import.chooseAnotherFile')}
          isBusy={picker.isPending}
          onPress={() => picker.mutate('spreadsheet')}
        />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
    </TaskFailureView>
  );
}
