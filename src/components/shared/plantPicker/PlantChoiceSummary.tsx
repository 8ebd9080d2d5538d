import type { ReactElement } from 'react';
import type { PlantChoice } from '../../../hooks/plants/usePlantChoices';
import { usePlantFormatters } from '../../../hooks/plants/usePlantFormatters';
import { isActiveStatus } from '../../../utils/domain/plants/plant';
import { joinDetails } from '../../../utils/localization/joinDetails';
import { Badge } from '../../ui/Badge';
import { PlantSummary, type PlantSummaryProps } from '../PlantSummary';
import { StatusBadge } from '../StatusBadge';

type PlantChoiceSummaryProps = PlantChoice & Pick<PlantSummaryProps, 'isCompact' | 'accessory'>;

/** What tells a plant from others of its name: cover, number and location. */
export function PlantChoiceSummary({
  plant,
  badge,
  ...summaryProps
}: PlantChoiceSummaryProps): ReactElement {
  const { describeAccessionNumber } = usePlantFormatters();
  return (
    <PlantSummary
      plant={plant}
      detailsPrefix={
        <>
          {badge && <Badge {...badge} />}
          {!isActiveStatus(plant.status) && <StatusBadge status={plant.status} />}
        </>
      }
      details={joinDetails([describeAccessionNumber(plant), plant.location])}
      {...summaryProps}
    />
  );
}
