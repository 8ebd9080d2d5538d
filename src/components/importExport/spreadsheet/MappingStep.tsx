import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NAME_FIELDS } from '../../../constants/spreadsheet/columnFields';
import { SCREEN_MARGIN } from '../../../constants/theme';
import {
  type Column,
  listColumns,
} from '../../../utils/importExport/spreadsheet/mapping/listColumns';
import {
  assignField,
  proposeMapping,
} from '../../../utils/importExport/spreadsheet/mapping/proposeMapping';
import {
  type ColumnField,
  type ColumnMapping,
  isOneOf,
  type Sheet,
} from '../../../utils/importExport/spreadsheet/spreadsheet';
import { Button } from '../../ui/Button';
import { CardSegment, getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { ActionBar } from '../../ui/layout/Screen';
import { Text } from '../../ui/Text';
import { ColumnRow } from './ColumnRow';
import { FieldSheet } from './FieldSheet';
import { HeaderRowChoice } from './HeaderRowChoice';
import { StepTitle } from './StepTitle';

interface MappingStepProps {
  sheet: Sheet;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

export function MappingStep({
  sheet,
  mapping,
  onChange,
  onContinue,
}: MappingStepProps): ReactElement {
  const { headerIndex, fields } = mapping;
  const { t } = useTranslation();
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  const columns = useMemo(
    () => listColumns(sheet, headerIndex).filter(({ samples }) => samples.length > 0),
    [sheet, headerIndex],
  );
  const getField = ({ index }: Column): ColumnField => fields[index] ?? 'unmapped';
  const hasNameColumn = columns.some((column) => isOneOf(getField(column), NAME_FIELDS));

  function selectHeaderIndex(newHeaderIndex: number | null): void {
    if (newHeaderIndex !== headerIndex) onChange(proposeMapping(sheet, newHeaderIndex));
  }

  function selectField({ index }: Column, field: ColumnField): void {
    setEditedColumn(null);
    onChange(assignField(mapping, index, field));
  }

  return (
    <>
      <List
        data={columns}
        extraData={fields}
        keyExtractor={({ index }) => String(index)}
        ListHeaderComponent={
          <View style={styles.header}>
            <StepTitle
              title={t('spreadsheet.mapping.title')}
              message={t('spreadsheet.mapping.message')}
            />
            <HeaderRowChoice sheet={sheet} headerIndex={headerIndex} onChange={selectHeaderIndex} />
          </View>
        }
        renderItem={({ item: column, index }) => (
          <CardSegment {...getSegmentPosition(index, columns.length)}>
            <ColumnRow
              column={column}
              field={getField(column)}
              onPress={() => setEditedColumn(column)}
            />
          </CardSegment>
        )}
      />
      <ActionBar>
        {!hasNameColumn && (
          <Text variant="callout" color="danger" align="center" role="alert">
            {t('spreadsheet.mapping.nameMissing')}
          </Text>
        )}
        <Button label={t('common.preview')} isDisabled={!hasNameColumn} onPress={onContinue} />
      </ActionBar>
      {editedColumn && (
        <FieldSheet
          column={editedColumn}
          field={getField(editedColumn)}
          onSelect={(field) => selectField(editedColumn, field)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 16 },
});
