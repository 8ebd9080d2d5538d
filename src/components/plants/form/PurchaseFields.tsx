import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLANT_SOURCES } from '../../../constants/plants';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DateField } from '../../ui/form/DateField';
import { FieldRow } from '../../ui/form/FieldRow';
import { PriceField } from '../../ui/form/PriceField';

export function PurchaseFields(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isCompactLayout = useIsCompactLayout();
  const { field: source } = useController<PlantFormValues, 'source'>({ name: 'source' });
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
        <PriceField
          amountName="priceAmount"
          currencyName="currency"
          label={t('fields.price')}
          currencyLabel={t('fields.currency')}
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
