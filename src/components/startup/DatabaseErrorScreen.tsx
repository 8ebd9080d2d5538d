import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../utils/domain/errors';
import { FailureScreen } from './FailureScreen';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

/** Offers only a retry. A reset would destroy a collection that may be intact. */
export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const message = hasErrorCode(error, 'databaseTooNew')
    ? t('errors.databaseTooNew')
    : t('failure.databaseMessage');
  return <FailureScreen title={t('failure.databaseTitle')} message={message} onRetry={onRetry} />;
}
