import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameTag } from '../../hooks/tags/useTagCommands';
import { useTaggedPlants, useTagsInUse } from '../../hooks/tags/useTags';
import { excludeTag, findTagMergeTarget } from '../../utils/domain/tags/tagChange';
import { suggestTags } from '../../utils/domain/tags/tagForm';
import { tagSchema } from '../../utils/domain/tags/tagSchema';
import type { RootScreenProps } from '../navigation/routes';
import { SuggestionChips } from '../plants/form/SuggestionChips';
import { RenameForm, type RenameTexts } from '../shared/RenameForm';
import { TextField } from '../ui/form/TextField';

const SUGGESTION_LIMIT = 12;

export function RenameTagScreen({ navigation, route }: RootScreenProps<'RenameTag'>): ReactElement {
  const { tag } = route.params;
  const { t } = useTranslation();
  const tagsInUse = useTagsInUse();
  const plantCount = useTaggedPlants(tag).length;
  const renameTag = useRenameTag();
  const listSuggestions = useCallback(
    (typedText: string) =>
      suggestTags(typedText, excludeTag(tagsInUse, tag)).slice(0, SUGGESTION_LIMIT),
    [tagsInUse, tag],
  );

  function describeRename(newName: string): RenameTexts {
    const targetName = findTagMergeTarget(tagsInUse, tag, newName);
    if (targetName === null) return { result: t('tags.renamed', { tag: newName }) };
    const consequence = t('tags.mergeMessage', { tag: targetName, source: tag, count: plantCount });
    return { result: t('tags.merged', { tag: targetName }), merge: { targetName, consequence } };
  }

  return (
    <RenameForm
      fieldName="name"
      currentName={tag}
      nameSchema={tagSchema}
      hint={t('tags.renameHint')}
      describeRename={describeRename}
      saveName={(newName) => renameTag.mutateAsync({ tag, newName })}
      onSaved={() => navigation.popTo('Tags')}
    >
      <TextField autoFocus name="name" label={t('tags.tag')} autoCorrect={false} />
      <SuggestionChips fieldName="name" icon="tag-outline" listSuggestions={listSuggestions} />
    </RenameForm>
  );
}
