import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTagField } from '../../hooks/tags/useTagField';
import { joinTags } from '../../utils/domain/tags/tag';
import { Chip } from '../ui/Chip';
import { PagedChips } from '../ui/form/PagedChips';
import { TextField } from '../ui/form/TextField';
import type { IconName } from '../ui/Icon';

interface TagFieldProps {
  initialChipCount: number;
  autoFocus?: boolean;
}

function getSelectionIcon(selection: boolean | 'mixed'): IconName {
  if (selection === 'mixed') return 'minus';
  return selection ? 'check' : 'plus';
}

/** An input for new tags, above a chip for each tag in use. */
export function TagField({ initialChipCount, autoFocus }: TagFieldProps): ReactElement {
  const { t } = useTranslation();
  const { options, unlistedTags, getSelection, selectOption, addTypedTags } = useTagField();
  return (
    <View style={styles.field}>
      <TextField
        name="typedTags"
        label={t('fields.tags')}
        placeholder={t('tags.placeholder')}
        autoFocus={autoFocus}
        autoCorrect={false}
        submitBehavior="submit"
        onSubmitEditing={addTypedTags ?? Keyboard.dismiss}
      />
      <View style={styles.chips}>
        {addTypedTags && unlistedTags.length > 0 && (
          <Chip
            isMultiline
            tone="primary"
            icon="plus"
            label={t('tags.addTyped', { tag: joinTags(unlistedTags) })}
            onPress={addTypedTags}
          />
        )}
        <PagedChips
          items={options}
          initialChipCount={initialChipCount}
          renderChip={(tag) => (
            <Chip
              key={tag}
              isMultiline
              isBold={false}
              role="checkbox"
              icon={getSelectionIcon(getSelection(tag))}
              label={tag}
              isSelected={getSelection(tag)}
              onPress={() => selectOption(tag)}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
