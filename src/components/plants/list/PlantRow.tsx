import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE } from '../../../constants/theme';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import type { PlantSectionKey } from '../../../hooks/plants/usePlantSections';
import { useRowDetails } from '../../../hooks/plants/useRowDetails';
import { useExcerpt } from '../../../hooks/search/useExcerpt';
import { useIsSelected } from '../../../hooks/stores/useSelectionStore';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { useIsStackedLayout } from '../../../hooks/ui/useIsStackedLayout';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import type { CalendarDate } from '../../../utils/domain/calendar/calendarDate';
import { isPlantDue, isPlantOverdue } from '../../../utils/domain/care/watering';
import { getFullName, isActiveStatus, type Plant } from '../../../utils/domain/plants/plant';
import type { PlantSortKey } from '../../../utils/domain/plants/plantSort';
import { isLogExcerpt } from '../../../utils/domain/search/findExcerpt';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantSummary } from '../../shared/PlantSummary';
import { STATUS_TONES, StatusBadge } from '../../shared/StatusBadge';
import { Badge } from '../../ui/Badge';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { CardSegment, type SegmentPosition } from '../../ui/layout/Card';
import { Text } from '../../ui/Text';
import { ExcerptText } from '../search/ExcerptText';
import { isWateringSection } from './listItems';
import { SelectablePlant, SelectionMark } from './SelectablePlant';

interface RowContentProps {
  plant: Plant;
  plannedDate: CalendarDate | null;
  isResting: boolean;
  details: string;
  /** The selection mark, or space for the watering button. */
  accessory: ReactElement | null;
}

function useDateColor(plant: Plant, defaultColor: ColorName): ColorName {
  const today = useToday();
  if (isPlantOverdue(plant, today)) return 'danger';
  return isPlantDue(plant, today) ? 'water' : defaultColor;
}

function DueRowContent({ plant, details, accessory }: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { describeDueDate } = usePlantFormatters();
  const color = useDateColor(plant, 'water');
  const resumeText =
    plant.lastWateringDate === null ? t('watering.neverWatered') : t('watering.restOver');
  const dueText =
    plant.nextWateringDate === null ? resumeText : describeDueDate(plant.nextWateringDate);
  return (
    <SelectablePlant plantId={plant.id} label={joinDetails([getFullName(plant), dueText, details])}>
      <PlantSummary
        plant={plant}
        detailsPrefix={
          <Text variant="label" color={color}>
            {dueText}
          </Text>
        }
        details={details}
        accessory={accessory}
      />
    </SelectablePlant>
  );
}

function StatusRowContent({
  plant,
  plannedDate,
  isResting,
  details,
  accessory,
}: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const color = useDateColor(plant, 'textSecondary');
  const date = plannedDate && formatDate(plannedDate, 'dayMonth');
  const isCompactLayout = useIsCompactLayout();
  const statusLabel = t(`status.${plant.status}`);
  const label = joinDetails([
    getFullName(plant),
    statusLabel,
    details,
    date && t(isResting ? 'watering.restingUntil' : 'watering.nextOn', { date }),
  ]);
  const dateLabel = date !== null && (
    <View style={styles.date}>
      <Icon name={isResting ? 'weather-night' : 'water-outline'} size={14} color={color} />
      <Text variant="caption" color={color}>
        {date}
      </Text>
    </View>
  );
  return (
    <SelectablePlant plantId={plant.id} label={label}>
      <PlantSummary
        plant={plant}
        detailsPrefix={
          <>
            <Badge label={statusLabel} tone={STATUS_TONES[plant.status]} />
            {isCompactLayout && dateLabel}
          </>
        }
        details={details}
        accessory={accessory ?? (!isCompactLayout && dateLabel)}
      />
    </SelectablePlant>
  );
}

function ExcerptRowContent({ plant, accessory }: RowContentProps): ReactElement {
  const { t } = useTranslation();
  const excerpt = useExcerpt(plant);
  const isFormer = !isActiveStatus(plant.status);
  const label = joinDetails([
    getFullName(plant),
    t(`status.${plant.status}`),
    excerpt?.label,
    excerpt && excerpt.prefix + excerpt.match + excerpt.suffix,
  ]);
  const initialTab = excerpt && isLogExcerpt(excerpt) ? 'careLog' : undefined;
  return (
    <SelectablePlant plantId={plant.id} label={label} initialTab={initialTab}>
      <PlantSummary
        plant={plant}
        detailsPrefix={
          <>
            {isFormer && <StatusBadge status={plant.status} />}
            {excerpt && <ExcerptText {...excerpt} />}
          </>
        }
        accessory={accessory}
      />
    </SelectablePlant>
  );
}

const ROW_CONTENTS: Record<PlantSectionKey, ComponentType<RowContentProps>> = {
  due: DueRowContent,
  resume: DueRowContent,
  all: StatusRowContent,
  owned: StatusRowContent,
  similar: StatusRowContent,
  former: StatusRowContent,
  otherFields: ExcerptRowContent,
};

interface PlantRowProps extends SegmentPosition {
  plant: Plant;
  /** The next watering date, or the end of the plant's rest. */
  plannedDate: CalendarDate | null;
  isResting: boolean;
  sectionKey: PlantSectionKey;
  extraField: PlantSortKey | null;
  /** Starts the details: the value for which the plant is listed. */
  leadingDetail?: string | null;
  /** For a list of one location. */
  isLocationHidden?: boolean;
  /** Only the rows of a watering section have the button. */
  onWater?: (plantIds: string[]) => void;
}

function WaterButton({ plant, onWater }: Pick<PlantRowProps, 'plant' | 'onWater'>): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="water"
      icon="water"
      label={t('watering.waterPlant', { name: getFullName(plant) })}
      onPress={() => onWater?.([plant.id])}
    />
  );
}

export const PlantRow = memo(function PlantRow({
  plant,
  plannedDate,
  isResting,
  sectionKey,
  extraField,
  leadingDetail,
  isLocationHidden = false,
  onWater,
  ...position
}: PlantRowProps): ReactElement {
  const details = useRowDetails(
    isLocationHidden ? { ...plant, location: null } : plant,
    extraField,
    leadingDetail,
  );
  const isSelected = useIsSelected(plant.id);
  const isSelecting = isSelected !== null;
  const isDueRow = isWateringSection(sectionKey);
  // A stacked name needs the whole width, so the button then overlays the end of the details.
  const isButtonOverlaid = useIsStackedLayout() && isDueRow;
  const buttonSpacer = isButtonOverlaid ? <View style={styles.buttonSpacer} /> : null;
  const RowContent = ROW_CONTENTS[sectionKey];
  return (
    <CardSegment {...position} isHighlighted={isSelected === true} style={styles.row}>
      <RowContent
        plannedDate={plannedDate}
        isResting={isResting}
        plant={plant}
        details={details}
        accessory={isSelecting ? <SelectionMark isSelected={isSelected} /> : buttonSpacer}
      />
      {isDueRow && !isSelecting && (
        <View style={isButtonOverlaid ? styles.overlaidButton : styles.button}>
          <WaterButton plant={plant} onWater={onWater} />
        </View>
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  button: { marginRight: 12 },
  overlaidButton: { position: 'absolute', right: 12, bottom: 10 },
  buttonSpacer: { width: MIN_TOUCH_SIZE },
});
