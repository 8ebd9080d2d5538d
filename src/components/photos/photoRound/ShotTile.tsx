import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrackedShot } from '../../../hooks/photos/photoRound/useShots';
import type { RoundStep } from '../../../utils/domain/photos/photoRound';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PlantTile } from '../../shared/PlantTile';
import { ShotImage } from './ShotImage';
import { ShotStatusBadge } from './ShotStatusBadge';

interface ShotTileProps {
  plant: Plant;
  shot: TrackedShot | undefined;
  isVisited: boolean;
  onOpen: (step: RoundStep) => void;
}

export function ShotTile({ plant, shot, isVisited, onOpen }: ShotTileProps): ReactElement {
  const { t } = useTranslation();
  const status = shot?.status ?? (isVisited ? 'skipped' : null);
  return (
    <PlantTile
      plant={plant}
      stateLabel={status && t(`photoRound.status.${status}`)}
      isDimmed={status === 'skipped'}
      image={shot && <ShotImage shot={shot} />}
      mark={status && <ShotStatusBadge status={status} size={32} />}
      onPress={() => onOpen({ plantId: plant.id, mode: shot ? 'review' : 'camera' })}
    />
  );
}
