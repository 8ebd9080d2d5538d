import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HEADER_SEARCH_ROW_COUNT } from '../../../constants/spreadsheet/spreadsheetLimits';
import { type Sheet, summarizeCells } from '../../../utils/importExport/spreadsheet/spreadsheet';
import { RowCard } from '../../ui/layout/Card';
import { ListRow } from '../../ui/layout/ListRow';
import type { Option } from '../../ui/Option';
import { OptionSheet } from '../../ui/sheet/OptionSheet';

interface HeaderRowChoiceProps {
  sheet: Sheet;
  headerIndex: number | null;
  onChange: (headerIndex: number | null) => void;
}

export function HeaderRowChoice({
  sheet,
  headerIndex,
  onChange,
}: HeaderRowChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  // The last row is not offered, since no plant would follow it.
  const candidateRows = sheet.rows.slice(
    0,
    Math.min(HEADER_SEARCH_ROW_COUNT, sheet.rows.length - 1),
  );
  const options: Option<number | null>[] = [
    {
      value: null,
      label: t('spreadsheet.headerRow.none'),
      description: t('spreadsheet.headerRow.noneDescription'),
    },
    ...candidateRows.map(({ rowNumber, cells }, rowIndex) => ({
      value: rowIndex,
      label: t('spreadsheet.headerRow.row', { rowNumber }),
      description: summarizeCells(cells),
    })),
  ];
  return (
    <>
      <RowCard>
        <ListRow
          icon="table-row"
          label={t('spreadsheet.headerRow.label')}
          value={options.find(({ value }) => value === headerIndex)?.label}
          onPress={() => setIsOpen(true)}
        />
      </RowCard>
      {isOpen && (
        <OptionSheet
          title={t('spreadsheet.headerRow.question')}
          options={options}
          value={headerIndex}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
