import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { StepProgress } from '../../ui/feedback/StepProgress';
import { BackButton, ScreenHeader } from '../../ui/layout/ScreenHeader';

interface RoundHeaderProps {
  stepIndex: number;
  stepCount: number;
  onSkip: () => void;
}

export function RoundHeader({ stepIndex, stepCount, onSkip }: RoundHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('round.title')}
        subtitle={t('round.progress', { number: stepIndex + 1, total: stepCount })}
        leading={<BackButton icon="close" />}
        trailing={<Button variant="text" label={t('round.skip')} onPress={onSkip} />}
      />
      <StepProgress tone="water" reachedCount={stepIndex + 1} stepCount={stepCount} />
    </>
  );
}
