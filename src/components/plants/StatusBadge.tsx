import { Badge } from '../ui/Badge';
import type { PlantStatus } from '../../utils/domain/plant';
import type { ReactElement } from 'react';
import type { Tone } from '../../constants/theme';
import { useTranslation } from 'react-i18next';

const STATUS_TONES: Record<PlantStatus, Tone> = {
  growing: 'primary',
  dormant: 'dormant',
  propagating: 'warning',
  given_away: 'neutral',
  dead: 'neutral',
};

export function StatusBadge({ status }: { status: PlantStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
