import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRenameLocation } from '../../hooks/locations/useLocationCommands';
import { usePlants } from '../../hooks/plants/usePlants';
import { listPlantsInLocation } from '../../utils/domain/locations/location';
import { findMergeTarget } from '../../utils/domain/locations/locationChange';
import { locationNameSchema } from '../../utils/domain/validation';
import type { RootScreenProps } from '../navigation/routes';
import { LocationField } from '../plants/form/LocationField';
import { RenameForm, type RenameTexts } from '../shared/RenameForm';

export function RenameLocationScreen({
  navigation,
  route,
}: RootScreenProps<'RenameLocation'>): ReactElement {
  const { location } = route.params;
  const { t } = useTranslation();
  const plants = usePlants();
  const renameLocation = useRenameLocation();

  function describeRename(newName: string): RenameTexts {
    const targetName = findMergeTarget(plants, location, newName);
    if (targetName === null) return { result: t('locations.renamed', { location: newName }) };
    const count = listPlantsInLocation(plants, location).length;
    const consequence = t('locations.mergeMessage', {
      location: targetName,
      source: location,
      count,
    });
    return {
      result: t('locations.merged', { location: targetName }),
      merge: { targetName, consequence },
    };
  }

  return (
    <RenameForm
      fieldName="location"
      currentName={location}
      nameSchema={locationNameSchema}
      hint={t('locations.renameHint')}
      describeRename={describeRename}
      saveName={(newName) => renameLocation.mutateAsync({ location, newName })}
      onSaved={() => navigation.popTo('Locations')}
    >
      <LocationField />
    </RenameForm>
  );
}
