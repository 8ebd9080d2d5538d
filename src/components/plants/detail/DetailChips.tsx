import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PLANT_STATUSES } from '../../../constants/plants';
import { useEditPlants } from '../../../hooks/plants/usePlantCommands';
import { usePlants } from '../../../hooks/plants/usePlants';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUndoOffer } from '../../../hooks/useUndo';
import { isActiveStatus, type Plant, type PlantStatus } from '../../../utils/domain/plants/plant';
import type { PlantEdit } from '../../../utils/domain/plants/plantEdit';
import { countPlantsByLocation } from '../../../utils/domain/plants/plantFilter';
import { STATUS_TONES } from '../../shared/StatusBadge';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { OptionSheet } from '../../ui/sheet/OptionSheet';

/** Returns a function that saves `edit` and shows the new value in a toast with Undo. */
function useFieldEdit(plant: Plant, field: string): (edit: PlantEdit, value: string) => void {
  const { t } = useTranslation();
  const offerUndo = useUndoOffer();
  const { mutate } = useEditPlants();
  return (edit, value) =>
    mutate(
      { plantIds: [plant.id], edit },
      { onSuccess: (record) => offerUndo(t('common.fieldValue', { field, value }), record) },
    );
}

export function StatusChip({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const field = t('fields.status');
  const value = t(`status.${plant.status}`);
  const saveEdit = useFieldEdit(plant, field);

  function changeStatus(status: PlantStatus): void {
    if (status === plant.status) return;
    if (isActiveStatus(status)) {
      saveEdit({ status }, t(`status.${status}`));
    } else {
      // The form asks for the date and the reason.
      navigation.navigate('BulkEdit', { plantIds: [plant.id], kind: 'status', status });
    }
  }

  return (
    <>
      <Chip
        hasMenu
        tone={STATUS_TONES[plant.status]}
        label={value}
        accessibilityLabel={t('common.fieldValue', { field, value })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={field}
          options={PLANT_STATUSES.map((status) => ({
            value: status,
            label: t(`status.${status}`),
          }))}
          value={plant.status}
          onChange={changeStatus}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface LocationSheetProps {
  plant: Plant;
  onChange: (location: string | null) => void;
  onClose: () => void;
}

function LocationSheet({ plant, onChange, onClose }: LocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { collator } = useFormatters();
  // With `plant` first, its spelling of the location is the one listed.
  const locations = countPlantsByLocation([plant, ...usePlants()]).map(({ location }) => location);

  function openLocationForm(): void {
    onClose();
    navigation.navigate('BulkEdit', { plantIds: [plant.id], kind: 'location' });
  }

  return (
    <OptionSheet
      title={t('fields.location')}
      header={
        <Button
          variant="tinted"
          size="small"
          icon="plus"
          label={t('plantDetail.newLocation')}
          onPress={openLocationForm}
        />
      }
      options={[
        ...locations
          .sort(collator.compare)
          .map((location) => ({ value: location, label: location })),
        { value: null, label: t('plantDetail.noLocation') },
      ]}
      value={plant.location}
      onChange={onChange}
      onClose={onClose}
    />
  );
}

export function LocationChip({ plant }: { plant: Plant }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const field = t('fields.location');
  const emptyValue = t('plantDetail.noLocation');
  const value = plant.location ?? emptyValue;
  const saveEdit = useFieldEdit(plant, field);

  function changeLocation(location: string | null): void {
    if (location !== plant.location) saveEdit({ location }, location ?? emptyValue);
  }

  return (
    <>
      <Chip
        icon="map-marker-outline"
        label={value}
        accessibilityLabel={t('common.fieldValue', { field, value })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LocationSheet
          plant={plant}
          onChange={changeLocation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
