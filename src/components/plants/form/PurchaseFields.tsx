import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLANT_SOURCES } from '../../../constants/plants';
import { useTextStyle } from '../../../hooks/ui/useTextStyle';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DateField } from '../../ui/form/DateField';
import { FieldError } from '../../ui/form/Field';
import { TextField } from '../../ui/form/TextField';
import { TextInput } from '../../ui/form/TextInput';

export function PurchaseFields(): ReactElement {
  const { t } = useTranslation();
  const { fontFamily, fontWeight, fontSize } = useTextStyle('label');
  const { field: source } = useController<PlantFormValues, 'source'>({ name: 'source' });
  const {
    field: { value: currency, onChange: setCurrency },
    fieldState: { error: currencyError },
  } = useController<PlantFormValues, 'currency'>({ name: 'currency' });
  return (
    <>
      <ChipGroup
        label={t('fields.source')}
        options={PLANT_SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
        value={source.value}
        onChange={(value) => source.onChange(value === source.value ? null : value)}
      />
      <View style={styles.line}>
        <TextField
          name="priceAmount"
          label={t('fields.price')}
          inputMode="decimal"
          containerStyle={styles.column}
          accessory={
            <View style={styles.currency}>
              <TextInput
                aria-label={t('fields.currency')}
                value={currency}
                maxLength={3}
                maxFontSizeMultiplier={1.4}
                autoCapitalize="characters"
                autoCorrect={false}
                selectTextOnFocus
                onChangeText={setCurrency}
                style={[styles.currencyInput, { fontFamily, fontWeight, fontSize }]}
              />
            </View>
          }
        />
        <DateField
          name="purchaseDate"
          label={t('fields.purchaseDate')}
          containerStyle={styles.column}
        />
      </View>
      <FieldError message={getValidationMessage(currencyError, t)} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  column: { flexGrow: 1, flexBasis: 150 },
  currency: { flexDirection: 'row', width: 56 },
  currencyInput: { paddingHorizontal: 0, textAlign: 'center' },
});
