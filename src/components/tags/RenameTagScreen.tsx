import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useCallback } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRenameTag } from '../../hooks/tags/useTagCommands';
import { useTaggedPlants, useTagsInUse } from '../../hooks/tags/useTags';
import { useConfirmation } from '../../hooks/ui/useConfirmation';
import { useFormSubmission } from '../../hooks/ui/useFormSubmission';
import { useUndoOffer } from '../../hooks/useUndo';
import { normalizeTag } from '../../utils/domain/tags/tag';
import { excludeTag, findTagMergeTarget } from '../../utils/domain/tags/tagChange';
import { suggestTags } from '../../utils/domain/tags/tagForm';
import { tagSchema } from '../../utils/domain/tags/tagSchema';
import type { RootScreenProps } from '../navigation/routes';
import { SuggestionChips } from '../plants/form/SuggestionChips';
import { FormScreen } from '../ui/form/FormScreen';
import { TextField } from '../ui/form/TextField';
import { Text } from '../ui/Text';

const SUGGESTION_LIMIT = 12;

const formSchema = z.object({ name: tagSchema });

export function RenameTagScreen({ navigation, route }: RootScreenProps<'RenameTag'>): ReactElement {
  const { tag } = route.params;
  const { t } = useTranslation();
  const tagsInUse = useTagsInUse();
  const plantCount = useTaggedPlants(tag).length;
  const renameTag = useRenameTag();
  const requestConfirmation = useConfirmation();
  const offerUndo = useUndoOffer();
  const form = useForm({
    defaultValues: { name: tag },
    resolver: zodResolver(formSchema),
  });
  const { isSaving, submitForm } = useFormSubmission(form);
  const listSuggestions = useCallback(
    (typedText: string) =>
      suggestTags(typedText, excludeTag(tagsInUse, tag)).slice(0, SUGGESTION_LIMIT),
    [tagsInUse, tag],
  );

  function confirmMerge(mergeTarget: string): Promise<boolean> {
    return requestConfirmation({
      title: t('locations.mergeTitle', { location: mergeTarget }),
      message: t('tags.mergeMessage', { tag: mergeTarget, source: tag, count: plantCount }),
      confirmLabel: t('locations.merge'),
      isDestructive: false,
    });
  }

  async function saveName(): Promise<void> {
    const newName = normalizeTag(form.getValues('name'));
    const mergeTarget = findTagMergeTarget(tagsInUse, tag, newName);
    if (mergeTarget !== null && !(await confirmMerge(mergeTarget))) return;
    const message =
      mergeTarget === null
        ? t('tags.renamed', { tag: newName })
        : t('tags.merged', { tag: mergeTarget });
    submitForm(
      () => renameTag.mutateAsync({ tag, newName }),
      (record) => {
        navigation.popTo('Tags');
        offerUndo(message, record);
      },
    );
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('locations.rename')}
        subtitle={tag}
        isSaveDisabled={isSaving || !form.formState.isDirty}
        onSave={() => void saveName()}
      >
        <TextField autoFocus name="name" label={t('tags.tag')} autoCorrect={false} />
        <SuggestionChips fieldName="name" icon="tag-outline" listSuggestions={listSuggestions} />
        <Text variant="caption" color="textSecondary">
          {t('tags.renameHint')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}
