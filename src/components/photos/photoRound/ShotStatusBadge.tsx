import type { ReactElement } from 'react';
import type { Tone } from '../../../constants/theme';
import type { ShotStatus } from '../../../hooks/photos/photoRound/useShots';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';

const STATUS_MARKS: Record<ShotStatus | 'skipped', { icon: IconName; tone: Tone }> = {
  storing: { icon: 'timer-sand', tone: 'neutral' },
  stored: { icon: 'check-bold', tone: 'primary' },
  failed: { icon: 'exclamation-thick', tone: 'danger' },
  skipped: { icon: 'skip-next', tone: 'neutral' },
};

interface ShotStatusBadgeProps {
  status: keyof typeof STATUS_MARKS;
  size: number;
}

export function ShotStatusBadge({ status, size }: ShotStatusBadgeProps): ReactElement {
  return <IconBadge {...STATUS_MARKS[status]} size={size} />;
}
