import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/IconButton';

interface MonthStepButtonProps {
  monthOffset: -1 | 1;
  onStep: (monthOffset: number) => void;
}

export function MonthStepButton({ monthOffset, onStep }: MonthStepButtonProps): ReactElement {
  const { t } = useTranslation();
  const isPrevious = monthOffset < 0;
  return (
    <IconButton
      isRepeatable
      variant="plain"
      icon={isPrevious ? 'chevron-left' : 'chevron-right'}
      label={isPrevious ? t('calendar.previousMonth') : t('calendar.nextMonth')}
      onPress={() => onStep(monthOffset)}
    />
  );
}
