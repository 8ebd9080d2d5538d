import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverdueText } from '../../../hooks/calendar/useOverdueText';
import { useLogDescription } from '../../../hooks/care/useLogDescription';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import type { PlantEntry } from '../../../utils/domain/calendar/dayEntries';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { PlantLinkRow } from '../../shared/PlantLinkRow';
import { Text } from '../../ui/Text';
import { getKindAppearance, getKindLabel } from '../entryKinds';

export const PlantEntryRow = memo(function PlantEntryRow({
  entry,
}: {
  entry: PlantEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { describeAccessionNumber } = usePlantFormatters();
  const overdueText = useOverdueText(entry);
  const { kind, plant, careLog } = entry;
  const description = useLogDescription(careLog);
  return (
    <PlantLinkRow
      isCompact
      plant={plant}
      detailsPrefix={
        <Text variant="label" color={overdueText ? 'danger' : getKindAppearance(kind).tone}>
          {overdueText ?? getKindLabel(kind, t)}
        </Text>
      }
      details={description ?? joinDetails([describeAccessionNumber(plant), plant.location])}
    />
  );
});
