import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/theme';
import type { PlantStatus } from '../../utils/domain/plants/plant';
import { Badge } from '../ui/Badge';

export const STATUS_TONES: Record<PlantStatus, Tone> = {
  growing: 'primary',
  dormant: 'dormant',
  propagating: 'warning',
  given_away: 'neutral',
  sold: 'neutral',
  dead: 'neutral',
};

export function StatusBadge({ status }: { status: PlantStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
