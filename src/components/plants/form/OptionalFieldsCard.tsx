import type { ReactElement } from 'react';
import { useScheduleOffer } from '../../../hooks/plants/useScheduleOffer';
import type { Plant } from '../../../utils/domain/plants/plant';
import { RowCard } from '../../ui/layout/Card';
import { MoreDetailsFields } from './MoreDetailsFields';
import { ScheduleOffer } from './ScheduleOffer';
import { WateringFields } from './WateringFields';

interface OptionalFieldsCardProps {
  /** `undefined` for a new plant. */
  plant: Plant | undefined;
  otherPlants: Plant[];
}

export function OptionalFieldsCard({ plant, otherPlants }: OptionalFieldsCardProps): ReactElement {
  const offer = useScheduleOffer(plant, otherPlants);
  return (
    <RowCard>
      {offer && <ScheduleOffer {...offer} />}
      <WateringFields plant={plant} />
      <MoreDetailsFields otherPlants={otherPlants} />
    </RowCard>
  );
}
