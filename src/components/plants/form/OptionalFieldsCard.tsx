import type { ReactElement } from 'react';
import { useScheduleOffer } from '../../../hooks/plants/useScheduleOffer';
import type { Plant } from '../../../utils/domain/plants/plant';
import { RowCard } from '../../ui/layout/Card';
import { MoreDetailsFields } from './MoreDetailsFields';
import { ScheduleOffer } from './ScheduleOffer';
import { WateringFields } from './WateringFields';

/** `plant` is `undefined` for a new plant. */
export function OptionalFieldsCard({ plant }: { plant: Plant | undefined }): ReactElement {
  const offer = useScheduleOffer(plant);
  return (
    <RowCard>
      {offer && <ScheduleOffer {...offer} />}
      <WateringFields plant={plant} />
      <MoreDetailsFields plantId={plant?.id} />
    </RowCard>
  );
}
