import { useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from './useDiscardGuard';
import { hideToast, useToast } from './useToast';

interface FormSubmission<Output> {
  isSaving: boolean;
  /** Lets the screen close without asking about unsaved changes. */
  disableGuard: () => void;
  /** Validates, awaits `save`, then calls `onSaved`. After a failure, the form keeps its input. */
  submitForm: <Result>(
    save: (output: Output) => Promise<Result>,
    onSaved: (result: Result) => void,
  ) => void;
}

/** Unsaved input that lives outside the form. */
interface ExtraState {
  hasChanges: boolean;
  onDiscard: () => void;
}

/** Handles saving a form and leaving it. */
export function useFormSubmission<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  extraState?: ExtraState,
): FormSubmission<Output> {
  const { t } = useTranslation();
  const { showWarning } = useToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(
    isDirty || Boolean(extraState?.hasChanges),
    extraState?.onDiscard,
  );
  // A second tap can arrive before the button is disabled, or while the screen is closing.
  const isSubmittedRef = useRef(false);

  return {
    isSaving: isSubmitting,
    disableGuard,
    submitForm(save, onSaved) {
      async function saveOnce(output: Output): Promise<void> {
        if (isSubmittedRef.current) return;
        isSubmittedRef.current = true;
        // The warning of an earlier attempt would outlast the form.
        hideToast();
        await save(output).then(
          (result) => {
            disableGuard();
            onSaved(result);
          },
          // `useCommand` has already shown the error.
          () => (isSubmittedRef.current = false),
        );
      }
      void form.handleSubmit(saveOnce, () => showWarning(t('validation.summary')))();
    },
  };
}
