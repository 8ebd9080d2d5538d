import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteFollowUps, useMoveFollowUps } from '../../hooks/followUps/useFollowUpCommands';
import { useFollowUpTexts } from '../../hooks/followUps/useFollowUpTexts';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { usePlantsWithIds } from '../../hooks/plants/usePlants';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import type { FollowUpGroup } from '../../utils/domain/followUps/followUpGroups';
import { joinDetails } from '../../utils/localization/joinDetails';
import { ReminderPermissionNotice } from '../care/ReminderPermissionNotice';
import { PlantLinkRow } from '../shared/PlantLinkRow';
import { Button } from '../ui/Button';
import { DatePicker } from '../ui/form/DateTimePicker';
import { DeleteButton } from '../ui/form/DeleteButton';
import { PagedRowCard } from '../ui/layout/PagedRowCard';
import { Section } from '../ui/layout/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { Text } from '../ui/Text';

function FollowUpPlants({ plantIds }: { plantIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();
  const plants = usePlantsWithIds(plantIds);
  return (
    <Section label={t('plants.count', { count: plants.length })}>
      <PagedRowCard
        items={plants}
        renderRow={(plant) => (
          <PlantLinkRow
            key={plant.id}
            isCompact
            plant={plant}
            details={joinDetails([describeAccessionNumber(plant), plant.location])}
          />
        )}
      />
    </Section>
  );
}

interface FollowUpSheetProps {
  group: FollowUpGroup;
  showsPlants: boolean;
  onClose: () => void;
}

export function FollowUpSheet({ group, showsPlants, onClose }: FollowUpSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { title, intervalText } = useFollowUpTexts(group);
  const moveFollowUps = useMoveFollowUps();
  const deleteFollowUps = useDeleteFollowUps();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function deleteGroup(): void {
    onClose();
    deleteFollowUps.mutate(group);
  }

  if (isPickerOpen) {
    return (
      <DatePicker
        title={t('followUps.date')}
        value={group.dueDate < today ? today : group.dueDate}
        minimumDate={today}
        onChange={(dueDate) => moveFollowUps.mutate({ group, dueDate })}
        onClose={onClose}
      />
    );
  }
  const dueText = t('followUps.dueOn', { date: formatDate(group.dueDate, 'shortWeekdayDayMonth') });
  return (
    <Sheet
      title={title}
      subtitle={
        <Text variant="callout" color="textSecondary">
          {joinDetails([dueText, intervalText])}
        </Text>
      }
      onClose={onClose}
    >
      {group.note !== null && <Text>{group.note}</Text>}
      <Button
        variant="tinted"
        icon="calendar-blank-outline"
        label={t('followUps.move')}
        onPress={() => setIsPickerOpen(true)}
      />
      <DeleteButton label={t('followUps.delete')} onPress={deleteGroup} />
      <ReminderPermissionNotice />
      {showsPlants && <FollowUpPlants plantIds={group.plantIds} />}
    </Sheet>
  );
}
