import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { COMMON_CURRENCIES } from '../../constants/languages';
import {
  useDefaultCurrency,
  useDeviceCurrency,
  useUpdateSettings,
} from '../../hooks/settings/useSettings';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { typedCurrencySchema } from '../../utils/domain/validation';
import type { RootScreenProps } from '../navigation/routes';
import { ChipGroup } from '../ui/form/ChipGroup';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { Text } from '../ui/Text';

const currencyFormSchema = z.object({ currency: typedCurrencySchema });

export function CurrencyScreen({ navigation }: RootScreenProps<'Currency'>): ReactElement {
  const { t } = useTranslation();
  const deviceCurrency = useDeviceCurrency();
  const updateSettings = useUpdateSettings();
  const form = useForm({
    defaultValues: { currency: useDefaultCurrency() },
    resolver: zodResolver(currencyFormSchema),
  });
  const typedCurrency = useWatch({ control: form.control, name: 'currency' });
  const { isSaving, submitForm } = useFormSubmission(form);
  const currencies = [...new Set([deviceCurrency, ...COMMON_CURRENCIES])];

  function saveCurrency(): void {
    submitForm(
      (changes) => updateSettings.mutateAsync(changes),
      () => navigation.goBack(),
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen title={t('fields.currency')} isSaveDisabled={isSaving} onSave={saveCurrency}>
        <Text color="textSecondary">{t('settings.currencyHint')}</Text>
        <TextField
          name="currency"
          label={t('settings.currencyCode')}
          maxLength={3}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
        <ChipGroup
          label={t('settings.commonCurrencies')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={typedCurrency.toUpperCase()}
          onChange={(value) =>
            form.setValue('currency', value, { shouldDirty: true, shouldValidate: true })
          }
        />
      </FormScreen>
    </FormProvider>
  );
}
