import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findHeaderIndex } from '../../../utils/importExport/spreadsheet/mapping/findHeaderIndex';
import {
  getDataRows,
  type Sheet,
  summarizeCells,
} from '../../../utils/importExport/spreadsheet/spreadsheet';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import { ScreenContent } from '../../ui/layout/Screen';
import { StepTitle } from './StepTitle';

interface SheetStepProps {
  sheets: Sheet[];
  onSelect: (sheetIndex: number) => void;
}

function SheetOption({ sheet, onPress }: { sheet: Sheet; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const headerIndex = findHeaderIndex(sheet);
  return (
    <ListRow
      icon="table-large"
      label={sheet.name ?? ''}
      value={t('spreadsheet.sheets.rowCount', { count: getDataRows(sheet, headerIndex).length })}
      description={summarizeCells(sheet.rows[headerIndex ?? 0]?.cells ?? [])}
      onPress={onPress}
    />
  );
}

export function SheetStep({ sheets, onSelect }: SheetStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContent>
      <StepTitle title={t('spreadsheet.sheets.title')} message={t('spreadsheet.sheets.message')} />
      <RowCard>
        {sheets.map((sheet, sheetIndex) => (
          <SheetOption key={sheet.name} sheet={sheet} onPress={() => onSelect(sheetIndex)} />
        ))}
      </RowCard>
    </ScreenContent>
  );
}
