import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { Screen, ScreenContent } from '../ui/layout/Screen';
import { ShareErrorLogButton } from './ShareErrorLogButton';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <EmptyState icon="alert-circle-outline" tone="danger" title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
          <ShareErrorLogButton />
        </EmptyState>
      </ScreenContent>
    </Screen>
  );
}
