import { type ReactElement, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { PlantFormValues } from '../../../utils/domain/plants/plantForm';
import { Chip } from '../../ui/Chip';
import { ChipScroller } from '../../ui/ChipScroller';
import type { IconName } from '../../ui/Icon';

interface SuggestionChipsProps {
  fieldName: 'name' | 'location';
  /** Returns the texts that can replace `typedText`. */
  listSuggestions: (typedText: string) => string[];
  icon?: IconName;
}

/** Completions of a text field. Applying one keeps the chips in place until typing resumes. */
export function SuggestionChips({
  fieldName,
  listSuggestions,
  icon,
}: SuggestionChipsProps): ReactElement | null {
  const { control, setValue } = useFormContext<PlantFormValues>();
  const text = useWatch({ control, name: fieldName }) ?? '';
  const [completion, setCompletion] = useState({ typedText: '', suggestion: '' });
  const typedText = text === completion.suggestion ? completion.typedText : text;
  const suggestions = useMemo(() => listSuggestions(typedText), [listSuggestions, typedText]);

  function applySuggestion(suggestion: string): void {
    setCompletion({ typedText, suggestion });
    setValue(fieldName, suggestion, { shouldDirty: true, shouldValidate: true });
  }

  if (suggestions.length === 0) return null;
  return (
    <ChipScroller>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          icon={icon}
          label={suggestion.trim()}
          isSelected={suggestion === text}
          onPress={() => applySuggestion(suggestion)}
        />
      ))}
    </ChipScroller>
  );
}
