import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../../constants/theme';
import type { ShotStatus, TrackedShot } from '../../../hooks/photos/photoRound/useShots';
import type { RoundStep } from '../../../utils/domain/photos/photoRound';
import type { Plant } from '../../../utils/domain/plants/plant';
import { PlantTile } from '../../shared/PlantTile';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { ShotImage } from './ShotImage';

const STATUS_MARKS: Record<ShotStatus | 'skipped', { icon: IconName; tone: Tone }> = {
  storing: { icon: 'timer-sand', tone: 'neutral' },
  stored: { icon: 'check-bold', tone: 'primary' },
  failed: { icon: 'exclamation-thick', tone: 'danger' },
  skipped: { icon: 'skip-next', tone: 'neutral' },
};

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
      mark={status && <IconBadge {...STATUS_MARKS[status]} size={32} />}
      onPress={() => onOpen({ plantId: plant.id, mode: shot ? 'review' : 'camera' })}
    />
  );
}
