import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLANT_STATUSES } from '../../../constants/plants';
import { useToday } from '../../../hooks/useToday';
import { isActiveStatus, type PlantStatus } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/FieldRow';
import { PriceField } from '../../ui/form/PriceField';
import { TextField } from '../../ui/form/TextField';

export function StatusFields({ plantCount = 1 }: { plantCount?: number }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, formState, setValue } = useFormContext<PlantFormValues>();
  const status = useWatch({ control, name: 'status' });
  const isSold = status === 'sold';

  /** A date and a reason belong to one status: a cause of death does not explain a gift. */
  function changeStatus(newStatus: PlantStatus): void {
    if (newStatus === status) return;
    const { defaultValues = {} } = formState;
    const { statusChangedDate = null, statusReason = null } =
      isActiveStatus(newStatus) || newStatus === defaultValues.status
        ? defaultValues
        : { statusChangedDate: today };
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('status', newStatus, options);
    setValue('statusReason', statusReason, options);
    setValue('statusChangedDate', statusChangedDate, options);
    // An invalid value in a hidden input would block saving.
    setValue('salePriceAmount', defaultValues.salePriceAmount ?? '', options);
    setValue('saleCurrency', defaultValues.saleCurrency ?? null, options);
  }

  return (
    <>
      <ChipGroup
        label={t('fields.status')}
        options={PLANT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        value={status}
        onChange={changeStatus}
      />
      {!isActiveStatus(status) && (
        <>
          <FieldRow>
            <DateField
              isRequired
              name="statusChangedDate"
              label={t(isSold ? 'sale.date' : 'fields.statusChangedDate')}
              maximumDate={today}
            />
            {isSold && (
              <PriceField
                amountName="salePriceAmount"
                currencyName="saleCurrency"
                label={t(plantCount > 1 ? 'sale.pricePerPlant' : 'sale.price')}
                currencyLabel={t('sale.currency')}
              />
            )}
          </FieldRow>
          <TextField
            name="statusReason"
            label={t(isSold ? 'fields.buyer' : 'fields.statusReason')}
            autoCapitalize={isSold ? 'words' : 'sentences'}
            autoCorrect={!isSold}
            placeholder={t('common.optional')}
          />
        </>
      )}
    </>
  );
}
