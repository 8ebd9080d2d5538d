import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PLANT_SOURCES } from '../../../constants/plants';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useTextStyle } from '../../../hooks/ui/useTextStyle';
import { useToday } from '../../../hooks/useToday';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/FieldRow';
import { TextField } from '../../ui/form/TextField';
import { TextInput } from '../../ui/form/TextInput';

export function PurchaseFields(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isCompactLayout = useIsCompactLayout();
  const { fontFamily, fontWeight, fontSize } = useTextStyle('label');
  const { field: source } = useController<PlantFormValues, 'source'>({ name: 'source' });
  const {
    field: { ref: currencyRef, value: currency, onChange: setCurrency },
    fieldState: { error: currencyError },
  } = useController<PlantFormValues, 'currency'>({ name: 'currency' });
  return (
    <>
      <ChipGroup
        isSingleLine={!isCompactLayout}
        label={t('fields.source')}
        options={PLANT_SOURCES.map((value) => ({ value, label: t(`source.${value}`) }))}
        value={source.value}
        onChange={(value) => source.onChange(value === source.value ? null : value)}
      />
      <FieldRow>
        <TextField
          name="priceAmount"
          label={t('fields.price')}
          inputMode="decimal"
          accessoryError={getValidationMessage(currencyError, t)}
          accessory={
            <View style={styles.currency}>
              <TextInput
                ref={currencyRef}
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
          hasTodayChip
          name="purchaseDate"
          dependentName="statusChangedDate"
          label={t('fields.purchaseDate')}
          maximumDate={today}
        />
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  currency: { flexDirection: 'row', width: 56 },
  currencyInput: { paddingHorizontal: 0, textAlign: 'center' },
});
