import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useImportFilePicker } from '../../hooks/importExport/useImportFilePicker';
import { useBackupImportStore } from '../../hooks/stores/useBackupImportStore';
import { IMPORT_ROUTES } from '../importExport/importRoutes';

/** Opens the file picker after "Start again and import a backup". */
export function BackupImportHost(): null {
  const navigation = useNavigation();
  const { mutate: pickFile } = useImportFilePicker(({ fileType, document }) =>
    navigation.navigate(IMPORT_ROUTES[fileType], { document }),
  );

  useEffect(() => {
    if (!useBackupImportStore.getState().isRequested) return;
    useBackupImportStore.setState({ isRequested: false });
    pickFile('archive');
  }, [pickFile]);

  return null;
}
