import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CARE_TYPE_ICONS, BASIC_CARE_TYPES } from '../../constants/careTypes';
import { useDeleteCareLog, useEditCareLog, useLogCare } from '../../hooks/care/useCareLogs';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { endSelection } from '../../hooks/stores/useSelectionStore';
import { setWateringSuggestion } from '../../hooks/stores/useWateringSuggestionStore';
import { useConfirmation } from '../../hooks/ui/useConfirmation';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useToday } from '../../hooks/useToday';
import { useChangeFeedback } from '../../hooks/useUndo';
import {
  type CareLogFormValues,
  createCareLogFormSchema,
  createCareLogFormValues,
  getFollowUpRequest,
} from '../../utils/domain/care/careLogForm';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { isActiveStatus } from '../../utils/domain/plants/plant';
import { FollowUpFields } from '../followUps/FollowUpFields';
import type { RootScreenProps } from '../navigation/routes';
import { PlantNameOrCount } from '../shared/PlantNameOrCount';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/form/ChipGroup';
import { DateField } from '../ui/form/DateField';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { KeepDryField } from './KeepDryField';

function CareLogInputs(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { field } = useController<CareLogFormValues, 'type'>({ name: 'type' });
  return (
    <>
      <ChipGroup
        label={t('careLog.type')}
        options={BASIC_CARE_TYPES.map((value) => ({
          value,
          label: t(`careType.${value}`),
          icon: CARE_TYPE_ICONS[value],
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <DateField
        isRequired
        name="date"
        dependentName="followUpDate"
        label={t('careLog.date')}
        maximumDate={today}
      />
      <TextField
        multiline
        name="note"
        label={t('careLog.note')}
        placeholder={t('common.optional')}
      />
    </>
  );
}

export function CareLogFormScreen({
  navigation,
  route,
}: RootScreenProps<'CareLogForm'>): ReactElement {
  const { plantIds, careLog } = route.params;
  const { t } = useTranslation();
  const today = useToday();
  const plants = usePlantsWithIds(plantIds);
  const singlePlant = plants.length === 1 ? plants[0] : undefined;
  const logCare = useLogCare();
  const editCareLog = useEditCareLog();
  const deleteCareLog = useDeleteCareLog();
  const showFeedback = useChangeFeedback('log');
  const requestConfirmation = useConfirmation();
  const form = useForm<CareLogFormValues, unknown, CareLogFormValues>({
    defaultValues: createCareLogFormValues(today, careLog),
    resolver: zodResolver(createCareLogFormSchema(today, careLog?.date)),
  });
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form);

  function closeForm(): void {
    disableGuard();
    navigation.goBack();
  }

  function addLog(values: CareLogFormValues): Promise<ChangeResult> {
    const followUp = getFollowUpRequest(values);
    return logCare.mutateAsync({ plantIds, fields: values, followUp, keepsDry: values.keepsDry });
  }

  function handleLogAdded(result: ChangeResult): void {
    closeForm();
    const isRescheduled = form.getValues('type') === 'watering' && result.previousPlants.length > 0;
    if (singlePlant && isActiveStatus(singlePlant.status) && isRescheduled) {
      endSelection();
      setWateringSuggestion({ plantId: singlePlant.id, undoRecord: result });
    } else {
      showFeedback(result);
    }
  }

  function saveLog(): void {
    if (careLog) {
      submitForm((fields) => editCareLog.mutateAsync({ careLogId: careLog.id, fields }), closeForm);
    } else {
      submitForm(addLog, handleLogAdded);
    }
  }

  async function confirmDeletion(careLogId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('careLog.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteCareLog.mutate(careLogId, { onSuccess: closeForm });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={careLog ? t('careLog.edit') : t('careLog.add')}
        subtitle={<PlantNameOrCount plants={plants} />}
        isSaveDisabled={isSaving}
        onSave={saveLog}
      >
        <CareLogInputs />
        {!careLog && plants.some(({ status }) => isActiveStatus(status)) && (
          <>
            <KeepDryField />
            <FollowUpFields />
          </>
        )}
        {careLog && (
          <Button
            variant="tinted"
            tone="danger"
            icon="trash-can-outline"
            label={t('careLog.delete')}
            onPress={() => void confirmDeletion(careLog.id)}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
