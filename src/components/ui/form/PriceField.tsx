import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTextStyle } from '../../../hooks/ui/useTextStyle';
import { getValidationMessage } from '../../../utils/localization/errorMessages';
import { TextField } from './TextField';
import { TextInput } from './TextInput';

interface PriceFieldProps {
  /** The names of two text values in the surrounding `FormProvider`. */
  amountName: string;
  currencyName: string;
  label: string;
  currencyLabel: string;
}

/** An amount with its currency code. */
export function PriceField({
  amountName,
  currencyName,
  label,
  currencyLabel,
}: PriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { fontFamily, fontWeight, fontSize } = useTextStyle('label');
  const {
    field: { ref: currencyRef, value: currency, onChange: setCurrency },
    fieldState: { error: currencyError },
  } = useController({ name: currencyName });
  return (
    <TextField
      name={amountName}
      label={label}
      inputMode="decimal"
      accessoryError={getValidationMessage(currencyError, t)}
      accessory={
        <View style={styles.currency}>
          <TextInput
            ref={currencyRef}
            aria-label={currencyLabel}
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
  );
}

const styles = StyleSheet.create({
  currency: { flexDirection: 'row', width: 56 },
  currencyInput: { paddingHorizontal: 0, textAlign: 'center' },
});
