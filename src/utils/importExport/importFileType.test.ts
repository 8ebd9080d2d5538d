import { strToU8, zipSync } from 'fflate';

import { createWorkbookBytes, writeDocument } from '../../../test/fixtures/spreadsheetFixtures';
import { createTestContext } from '../../../test/helpers/createTestContext';
import { detectImportFileType } from './importFileType';

const CONTENTS = {
  csv: strToU8('Name\nAloe'),
  workbook: createWorkbookBytes({ Plants: [['Aloe']] }),
  backup: zipSync({ 'backup/plants.csv': strToU8('id,name') }),
  truncatedZip: strToU8('PK\x03\x04'),
  pdf: strToU8('%PDF-1.7'),
};

it.each([
  ['csv', 'plants.csv', 'archive', 'spreadsheet'],
  ['csv', 'plants', 'archive', 'spreadsheet'],
  ['workbook', 'plants.xlsx', 'archive', 'spreadsheet'],
  ['workbook', 'plants', 'archive', 'spreadsheet'],
  ['backup', 'backup.zip', 'spreadsheet', 'archive'],
  ['backup', 'backup.xlsx', 'spreadsheet', 'archive'],
  ['truncatedZip', 'backup.zip', 'spreadsheet', 'archive'],
  ['pdf', 'plants.pdf', 'archive', 'archive'],
  ['pdf', 'plants.pdf', 'spreadsheet', 'spreadsheet'],
] as const)(
  'classifies a %s named %s, picked as %s, as %s',
  async (content, fileName, pickedType, expectedType) => {
    const context = await createTestContext();
    const { uri } = await writeDocument(context, CONTENTS[content]);
    expect(await detectImportFileType(context.fileStore, { uri, fileName }, pickedType)).toBe(
      expectedType,
    );
  },
);
