import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useConfirmation } from '../../hooks/ui/useConfirmation';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useUndoOffer } from '../../hooks/useUndo';
import type { UndoRecord } from '../../utils/domain/undo';
import { FormScreen } from '../ui/form/FormScreen';
import { Text } from '../ui/Text';

export interface RenameTexts {
  /** Reports the saved change. */
  result: string;
  /** Present if the new name is already in use. */
  merge?: { targetName: string; consequence: string };
}

interface RenameFormProps {
  /** The name of the form value that `children` edit. */
  fieldName: string;
  currentName: string;
  nameSchema: z.ZodType<string, string>;
  hint: string;
  describeRename: (newName: string) => RenameTexts;
  saveName: (newName: string) => Promise<UndoRecord>;
  onSaved: () => void;
  children: ReactNode;
}

/** Renames a text that plants share, such as a location or a tag, and asks before a merge. */
export function RenameForm({
  fieldName,
  currentName,
  nameSchema,
  hint,
  describeRename,
  saveName,
  onSaved,
  children,
}: RenameFormProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const offerUndo = useUndoOffer();
  const form = useForm({
    defaultValues: { [fieldName]: currentName },
    resolver: zodResolver(z.object({ [fieldName]: nameSchema })),
  });
  const { isSaving, submitForm } = useFormSubmission(form);

  async function confirmMerge({ merge }: RenameTexts): Promise<boolean> {
    if (!merge) return true;
    return requestConfirmation({
      title: t('locations.mergeTitle', { location: merge.targetName }),
      message: merge.consequence,
      confirmLabel: t('locations.merge'),
      isDestructive: false,
    });
  }

  async function submitName(): Promise<void> {
    // For an invalid name, `submitForm` shows the error and saves nothing.
    const newName = nameSchema.safeParse(form.getValues(fieldName)).data ?? currentName;
    const texts = describeRename(newName);
    if (!(await confirmMerge(texts))) return;
    submitForm(
      () => saveName(newName),
      (record) => {
        onSaved();
        offerUndo(texts.result, record);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('locations.rename')}
        subtitle={currentName}
        isSaveDisabled={isSaving || !form.formState.isDirty}
        onSave={() => void submitName()}
      >
        {children}
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
