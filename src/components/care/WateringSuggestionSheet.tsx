import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditPlants } from '../../hooks/plants/usePlantCommands';
import { usePlants } from '../../hooks/plants/usePlants';
import { useSettings } from '../../hooks/settings/useSettings';
import {
  setWateringSuggestion,
  useWateringSuggestionStore,
} from '../../hooks/stores/useWateringSuggestionStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useUndoChange } from '../../hooks/useUndo';
import { addCalendarDays, type CalendarDate } from '../../utils/domain/calendar/calendarDate';
import { getSeasonOfDate } from '../../utils/domain/care/seasons';
import type { WateringSchedule } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import type { UndoRecord } from '../../utils/domain/undo';
import { describeChange } from '../../utils/localization/changeTexts';
import { PlantName } from '../shared/PlantName';
import { Button } from '../ui/Button';
import { DatePicker } from '../ui/form/DateTimePicker';
import { Section } from '../ui/layout/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { NextDateStepper } from './NextDateStepper';
import { RestNotice } from './RestNotice';

interface WateringSuggestionSheetProps {
  plant: Plant;
  undoRecord: UndoRecord;
}

function WateringSuggestionSheet({
  plant,
  undoRecord,
}: WateringSuggestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const editPlants = useEditPlants();
  const undoChange = useUndoChange();
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const wateringDate = plant.lastWateringDate ?? today;
  const season = getSeasonOfDate(wateringDate, useSettings());
  const minimumDate = addCalendarDays(wateringDate, 1);
  const nextDate = pickedDate ?? plant.nextWateringDate;
  const isEdited = nextDate !== plant.nextWateringDate;

  function saveAndClose(schedule: WateringSchedule): void {
    setWateringSuggestion(null);
    if (schedule.nextWateringDate !== plant.nextWateringDate) {
      editPlants.mutate({ plantIds: [plant.id], edit: schedule });
    }
  }

  function acceptDate(): void {
    saveAndClose({ nextWateringDate: nextDate, nextWateringSource: 'manual' });
  }

  function skipRest(restEndDate: CalendarDate): void {
    saveAndClose({ nextWateringDate: restEndDate, nextWateringSource: 'restEnd' });
  }

  function undoWatering(): void {
    setWateringSuggestion(null);
    undoChange.mutate({ action: describeChange('watering', [plant], t), record: undoRecord });
  }

  if (isPickerOpen) {
    return (
      <DatePicker
        title={t('fields.nextWatering')}
        value={nextDate ?? minimumDate}
        minimumDate={minimumDate}
        onChange={setPickedDate}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  return (
    <Sheet
      title={
        wateringDate === today
          ? t('suggestion.wateredToday')
          : t('suggestion.wateredOn', { date: formatDate(wateringDate, 'dayMonth') })
      }
      subtitle={<PlantName plant={plant} variant="plantCaption" color="textSecondary" />}
      onClose={acceptDate}
    >
      {nextDate !== null && (
        <Section label={t('fields.nextWatering')}>
          <NextDateStepper
            date={nextDate}
            minimumDate={minimumDate}
            note={isEdited ? null : t(`suggestion.interval.${season}`)}
            onChange={setPickedDate}
          />
        </Section>
      )}
      {/* Ignores the stepped date: a change of height would move the buttons under the finger. */}
      <RestNotice plant={plant} date={plant.nextWateringDate ?? wateringDate} onPick={skipRest} />
      <View style={styles.actions}>
        <Button label={t('common.done')} onPress={acceptDate} />
        <View style={styles.secondaryActions}>
          <Button
            variant="text"
            label={nextDate === null ? t('suggestion.pickDate') : t('suggestion.pickAnotherDate')}
            onPress={() => setIsPickerOpen(true)}
          />
          <Button variant="text" icon="undo" label={t('common.undo')} onPress={undoWatering} />
        </View>
      </View>
    </Sheet>
  );
}

export function WateringSuggestionHost(): ReactElement | null {
  const suggestion = useWateringSuggestionStore((state) => state.suggestion);
  const plants = usePlants();
  const plant = suggestion && plants.find(({ id }) => id === suggestion.plantId);
  return plant ? (
    <WateringSuggestionSheet plant={plant} undoRecord={suggestion.undoRecord} />
  ) : null;
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: 24,
  },
  actions: { gap: 4, marginTop: 4 },
});
