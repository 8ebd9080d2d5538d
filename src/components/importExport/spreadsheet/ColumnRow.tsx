import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLUMN_LABEL_KEYS } from '../../../constants/spreadsheet/columnLabels';

import type { Tone } from '../../../constants/theme';
import { type Column } from '../../../utils/importExport/spreadsheet/mapping/listColumns';
import {
  type ColumnField,
  summarizeCells,
} from '../../../utils/importExport/spreadsheet/spreadsheet';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const FIELD_TONES: Partial<Record<ColumnField, Tone>> = { unmapped: 'neutral', ignored: 'warning' };

interface ColumnRowProps {
  column: Column;
  field: ColumnField;
  onPress: () => void;
}

export function getColumnTitle({ header, letters }: Column, t: TFunction): string {
  return summarizeCells([header]) || t('spreadsheet.mapping.column', { letters });
}

export function ColumnRow({ column, field, onPress }: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const title = getColumnTitle(column, t);
  const fieldLabel = t(COLUMN_LABEL_KEYS[field]);
  const samples = summarizeCells(column.samples);
  return (
    <Touchable
      aria-label={t('common.fieldValue', { field: title, value: fieldLabel })}
      accessibilityHint={samples}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="button">{title}</Text>
          <Badge label={fieldLabel} tone={FIELD_TONES[field] ?? 'primary'} />
        </View>
        <Text variant="caption" color="textSecondary">
          {samples}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 4 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 4,
  },
});
