import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PLANT_STATUSES } from '../../../constants/plants';
import { useToday } from '../../../hooks/useToday';
import { isActiveStatus, type PlantStatus } from '../../../utils/domain/plants/plant';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { ChipGroup } from '../../ui/form/ChipGroup';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';

export function StatusFields(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { control, getValues, setValue } = useFormContext<PlantFormValues>();
  const status = useWatch({ control, name: 'status' });

  function changeStatus(newStatus: PlantStatus): void {
    if (!isActiveStatus(newStatus) && !getValues('statusChangedDate')) {
      setValue('statusChangedDate', today);
    }
    setValue('status', newStatus, { shouldDirty: true });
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
          <DateField
            isRequired
            name="statusChangedDate"
            label={t('fields.statusChangedDate')}
            maximumDate={today}
          />
          <TextField
            name="statusReason"
            label={t('fields.statusReason')}
            placeholder={t('common.optional')}
          />
        </>
      )}
    </>
  );
}
