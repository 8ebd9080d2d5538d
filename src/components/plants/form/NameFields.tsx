import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { NameField } from '../../shared/PlantTextFields';
import { TextField } from '../../ui/form/TextField';

interface NameFieldsProps {
  photoButton: ReactNode;
  /** The field that follows the variety. */
  nextFieldName: keyof PlantFormValues;
}

export function NameFields({ photoButton, nextFieldName }: NameFieldsProps): ReactElement {
  const { t } = useTranslation();
  const hasColumns = !useIsStackedLayout();
  return (
    <View style={[styles.group, hasColumns && styles.columns]}>
      <View style={hasColumns && styles.photoColumn}>{photoButton}</View>
      <View style={[styles.fields, hasColumns && styles.fieldColumn]}>
        <NameField nextFieldName="variety" />
        <TextField
          name="variety"
          nextFieldName={nextFieldName}
          label={t('fields.variety')}
          placeholder={t('plantForm.varietyPlaceholder')}
          autoCorrect={false}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12 },
  columns: { flexDirection: 'row' },
  photoColumn: { width: '30%' },
  fields: { gap: 8 },
  fieldColumn: { flex: 1 },
});
