import { type ReactElement, useCallback } from 'react';
import { usePlantProjection } from '../../../hooks/plants/usePlants';
import type { Plant } from '../../../utils/domain/plants/plant';
import { suggestNames } from '../../../utils/domain/search/suggestNames';
import { useFormScreen } from '../../ui/form/FormScreenContext';
import { LocationSuggestions } from './LocationField';
import { SuggestionChips } from './SuggestionChips';

const SUGGESTION_LIMIT = 12;

function listNames(plants: Plant[]): string[] {
  return plants.map(({ name }) => name);
}

/** After a genus, typing continues with the species. Saving trims the space. */
function appendSpaceToGenus(name: string): string {
  return name.includes(' ') ? name : `${name} `;
}

function NameSuggestions(): ReactElement {
  const ownedNames = usePlantProjection(listNames);
  const listSuggestions = useCallback(
    (typedText: string) =>
      suggestNames(typedText, ownedNames, SUGGESTION_LIMIT).map(appendSpaceToGenus),
    [ownedNames],
  );
  return <SuggestionChips fieldName="name" listSuggestions={listSuggestions} />;
}

export function ActiveFieldSuggestions(): ReactElement | null {
  const { activeFieldName } = useFormScreen();
  if (activeFieldName === 'name') return <NameSuggestions />;
  return activeFieldName === 'location' ? <LocationSuggestions /> : null;
}
