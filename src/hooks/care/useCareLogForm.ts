import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  applyLogDate,
  type CareLogDraft,
  type CareLogFormValues,
  createCareLogFormSchema,
  createCareLogFormValues,
  getFollowUpRequest,
  toCareLogInput,
} from '../../utils/domain/care/careLogForm';
import type { ChangeResult } from '../../utils/domain/changeResult';
import { isActiveStatus, type Plant } from '../../utils/domain/plants/plant';
import { useAddPhotoBatches } from '../photos/useAddPhotos';
import { type PickedPhotos, usePickedPhotos } from '../photos/usePhotoPicker';
import { endSelection } from '../stores/useSelectionStore';
import { setWateringSuggestion } from '../stores/useWateringSuggestionStore';
import { useConfirmation } from '../ui/useConfirmation';
import { useFormSubmission } from '../ui/useFormSubmission';
import { useToast } from '../ui/useToast';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';
import { useChangeFeedback } from '../useUndo';
import { useDeleteCareLog, useEditCareLog, useLogCare } from './useCareLogs';

interface CareLogForm {
  form: UseFormReturn<CareLogFormValues>;
  pickedPhotos: PickedPhotos;
  isSaving: boolean;
  /** Closes the form. The photos are added in the background. */
  saveLog: () => void;
  confirmDeletion: (careLogId: string) => Promise<void>;
}

/** `singlePlant` is `undefined` when the form adds a log to several plants. */
export function useCareLogForm(draft: CareLogDraft, singlePlant: Plant | undefined): CareLogForm {
  const { plantIds, careLog, followUpIds } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const formatters = useFormatters();
  const { showMessage } = useToast();
  const logCare = useLogCare();
  const editCareLog = useEditCareLog();
  const deleteCareLog = useDeleteCareLog();
  const addPhotoBatches = useAddPhotoBatches((count) => showMessage(t('photos.added', { count })));
  const showFeedback = useChangeFeedback('log');
  const requestConfirmation = useConfirmation();
  const pickedPhotos = usePickedPhotos(draft.photos);
  const { photos, discardPhotos } = pickedPhotos;
  const form = useForm<CareLogFormValues, unknown, CareLogFormValues>({
    defaultValues: createCareLogFormValues(draft, today, formatters),
    resolver: zodResolver(createCareLogFormSchema(today, careLog)),
  });
  const { isSaving, submitForm, disableGuard } = useFormSubmission(form, {
    // The input of a recovered draft is unsaved too.
    hasChanges: photos.length > 0 || draft.photos !== undefined,
    onDiscard: discardPhotos,
  });

  /** Resolves to `null` after an edit, which cannot be undone. */
  async function writeLog(values: CareLogFormValues): Promise<ChangeResult | null> {
    const fields = toCareLogInput(values, careLog);
    if (careLog) {
      await editCareLog.mutateAsync({ careLogId: careLog.id, fields });
      return null;
    }
    const followUp = getFollowUpRequest(values);
    return logCare.mutateAsync({
      plantIds,
      fields,
      followUpIds,
      followUp,
      keepsDry: values.keepsDry,
    });
  }

  function reportAddition(result: ChangeResult): void {
    const isRescheduled = form.getValues('type') === 'watering' && result.previousPlants.length > 0;
    if (singlePlant && isActiveStatus(singlePlant.status) && isRescheduled) {
      endSelection();
      setWateringSuggestion({ plantId: singlePlant.id, undoRecord: result });
    } else {
      showFeedback(result);
    }
  }

  function handleSaved(result: ChangeResult | null): void {
    navigation.goBack();
    if (result) reportAddition(result);
    if (singlePlant && photos.length > 0) {
      addPhotoBatches([
        { plantId: singlePlant.id, photos: applyLogDate(photos, form.getValues()) },
      ]);
    }
  }

  function handleDeleted(): void {
    if (photos.length > 0) discardPhotos();
    disableGuard();
    navigation.goBack();
  }

  async function confirmDeletion(careLogId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('careLog.deleteTitle'),
      message: t('common.cannotUndo'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteCareLog.mutate(careLogId, { onSuccess: handleDeleted });
  }

  return {
    form,
    pickedPhotos,
    isSaving,
    saveLog: () => submitForm(writeLog, handleSaved),
    confirmDeletion,
  };
}
