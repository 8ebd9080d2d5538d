import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLUMN_FIELD_GROUPS } from '../../../constants/spreadsheet/columnFields';
import { COLUMN_LABEL_KEYS } from '../../../constants/spreadsheet/columnLabels';
import type { Column } from '../../../utils/importExport/spreadsheet/mapping/listColumns';
import {
  type ColumnField,
  type ColumnFieldGroup,
  summarizeCells,
} from '../../../utils/importExport/spreadsheet/spreadsheet';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { Sheet } from '../../ui/sheet/Sheet';
import { Text } from '../../ui/Text';
import { getColumnTitle } from './ColumnRow';

const GROUPS = Object.keys(COLUMN_FIELD_GROUPS) as ColumnFieldGroup[];

interface FieldSheetProps {
  column: Column;
  field: ColumnField;
  onSelect: (field: ColumnField) => void;
  onClose: () => void;
}

export function FieldSheet({ column, field, onSelect, onClose }: FieldSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('spreadsheet.mapping.fieldQuestion', { column: getColumnTitle(column, t) })}
      onClose={onClose}
    >
      <Text variant="callout" color="textSecondary">
        {summarizeCells(column.samples)}
      </Text>
      {GROUPS.map((group) => (
        <ChipGroup
          key={group}
          label={t(`spreadsheet.fieldGroups.${group}`)}
          options={COLUMN_FIELD_GROUPS[group].map((value) => ({
            value,
            label: t(COLUMN_LABEL_KEYS[value]),
          }))}
          value={field}
          onChange={onSelect}
        />
      ))}
    </Sheet>
  );
}
