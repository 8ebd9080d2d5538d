import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARE_TYPE_TONES } from '../../constants/careTypes';
import type { Tone } from '../../constants/theme';
import { usePlantFormatters } from '../../hooks/plants/usePlantFormatters';
import { useToday } from '../../hooks/useToday';
import type { CareLog } from '../../utils/domain/care/careLog';
import { isPlantOverdue } from '../../utils/domain/care/watering';
import type { Plant } from '../../utils/domain/plants/plant';
import { PlantLinkRow } from '../shared/PlantLinkRow';
import { CardSegment, type SegmentPosition } from '../ui/layout/Card';
import { Text } from '../ui/Text';

/** Without `careLog`, the entry is a planned watering. */
export interface DayEntry {
  plant: Plant;
  careLog?: CareLog;
}

export const DayEntryRow = memo(function DayEntryRow({
  plant,
  careLog,
  ...position
}: DayEntry & SegmentPosition): ReactElement {
  const { t } = useTranslation();
  const { describeDueDate } = usePlantFormatters();
  const today = useToday();

  function describeEntry(): { text: string; tone: Tone } {
    if (careLog)
      return { text: t(`careDone.${careLog.type}`), tone: CARE_TYPE_TONES[careLog.type] };
    if (isPlantOverdue(plant, today))
      return { text: describeDueDate(plant.nextWateringDate ?? today), tone: 'danger' };
    return { text: t('calendar.wateringDue'), tone: 'water' };
  }

  const { text, tone } = describeEntry();
  return (
    <CardSegment {...position}>
      <PlantLinkRow
        plant={plant}
        detailsPrefix={
          <Text variant="label" color={tone}>
            {text}
          </Text>
        }
        details={careLog ? careLog.note : plant.location}
      />
    </CardSegment>
  );
});
