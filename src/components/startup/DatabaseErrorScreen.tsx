import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecoveryContext } from '../../hooks/startup/useDatabaseRecovery';
import { hasErrorCode } from '../../utils/domain/errors';
import { DatabaseRecoveryScreen } from './DatabaseRecoveryScreen';
import { FailureScreen } from './FailureScreen';

interface DatabaseErrorScreenProps {
  error: unknown;
  recoveryContext: RecoveryContext;
  onRetry: () => void;
}

/** Offers recovery only for proven damage. After any other error the collection may be intact. */
export function DatabaseErrorScreen({
  error,
  recoveryContext,
  onRetry,
}: DatabaseErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'databaseDamaged') || hasErrorCode(error, 'databaseEmpty')) {
    return <DatabaseRecoveryScreen error={error} recoveryContext={recoveryContext} />;
  }
  const message = hasErrorCode(error, 'databaseTooNew')
    ? t('errors.databaseTooNew')
    : t('failure.databaseMessage');
  return <FailureScreen title={t('failure.databaseTitle')} message={message} onRetry={onRetry} />;
}
