import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFilePicker } from '../../hooks/importExport/useImportFilePicker';
import { Button } from '../ui/Button';
import { IMPORT_ROUTES } from './importRoutes';

export function ImportButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const picker = useImportFilePicker(({ fileType, document }) =>
    navigation.navigate(IMPORT_ROUTES[fileType], { document }),
  );
  return (
    <Button
      variant="text"
      label={t('archive.importButton')}
      isBusy={picker.isPending}
      onPress={() => picker.mutate('spreadsheet')}
    />
  );
}
