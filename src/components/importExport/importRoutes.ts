import type { ImportFileType } from '../../utils/importExport/importFileType';
import type { RootStackParams } from '../navigation/routes';

export const IMPORT_ROUTES = {
  archive: 'ImportArchive',
  spreadsheet: 'ImportSpreadsheet',
} as const satisfies Record<ImportFileType, keyof RootStackParams>;
