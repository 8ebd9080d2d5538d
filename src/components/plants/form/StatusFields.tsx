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
  const { control, formState, setValue } = useFormContext<PlantFormValues>();
  const status = useWatch({ control, name: 'status' });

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
