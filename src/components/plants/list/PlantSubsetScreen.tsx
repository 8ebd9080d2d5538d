import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWaterPlantsWithUndo } from '../../../hooks/care/useWaterPlants';
import { useSettings } from '../../../hooks/settings/useSettings';
import { endSelection, useIsSelecting } from '../../../hooks/stores/useSelectionStore';
import { useBackButton } from '../../../hooks/ui/useBackButton';
import { useToday } from '../../../hooks/useToday';
import { isPlantResting } from '../../../utils/domain/care/snooze';
import { getPlannedWateringDate } from '../../../utils/domain/care/watering';
import type { Plant } from '../../../utils/domain/plants/plant';
import { FOOTER_BUTTON_STYLE, ButtonBar } from '../../ui/layout/ButtonBar';
import { getSegmentPosition } from '../../ui/layout/Card';
import { List } from '../../ui/layout/List';
import { Screen } from '../../ui/layout/Screen';
import { BulkActionsButton } from './BulkActionsButton';
import { PlantRow } from './PlantRow';
import { SelectionBar } from './SelectionBar';
import { SelectionHeader } from './SelectionHeader';

interface PlantSubsetScreenProps {
  plants: Plant[];
  /** Multi-select replaces it. */
  header: ReactElement;
  /** Scrolls with the rows. */
  listHeader?: ReactElement;
  /** Buttons with `FOOTER_BUTTON_STYLE`, before "Actions for all". */
  footerButtons?: ReactNode;
  isLocationHidden?: boolean;
  /** Returns the text that starts the details of the plant's row. */
  describePlant?: (plant: Plant) => string | null;
}

/** A part of the collection, with the actions for all of its plants or for a selection. */
export function PlantSubsetScreen({
  plants,
  header,
  listHeader,
  footerButtons,
  isLocationHidden,
  describePlant,
}: PlantSubsetScreenProps): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const today = useToday();
  const isSelecting = useIsSelecting();
  const waterPlants = useWaterPlantsWithUndo();
  const plantIds = plants.map(({ id }) => id);

  useBackButton(useIsFocused() && isSelecting, endSelection);
  // The plant list shares the selection, and must not inherit the one made here.
  useEffect(() => endSelection, []);

  return (
    <Screen>
      {isSelecting ? <SelectionHeader sections={[{ key: 'all', plants }]} /> : header}
      <List
        data={plants}
        keyExtractor={({ id }) => id}
        renderItem={({ item: plant, index }) => (
          <PlantRow
            plant={plant}
            plannedDate={getPlannedWateringDate(plant, today, settings)}
            isResting={isPlantResting(plant, today, settings)}
            sectionKey="all"
            extraField={null}
            leadingDetail={describePlant?.(plant)}
            isLocationHidden={isLocationHidden}
            {...getSegmentPosition(index, plants.length)}
          />
        )}
        ListHeaderComponent={listHeader}
      />
      {isSelecting ? (
        <SelectionBar />
      ) : (
        <ButtonBar>
          {footerButtons}
          <BulkActionsButton
            plantIds={plantIds}
            label={t('locations.actionsForAll')}
            style={FOOTER_BUTTON_STYLE}
            onWater={() => waterPlants(plantIds)}
          />
        </ButtonBar>
      )}
    </Screen>
  );
}
