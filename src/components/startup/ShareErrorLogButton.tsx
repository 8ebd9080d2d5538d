import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorLog } from '../../hooks/errorLog/useErrorLog';
import { Button } from '../ui/Button';

/** For failure screens, from which About cannot be reached. */
export function ShareErrorLogButton(): ReactElement | null {
  const { t } = useTranslation();
  const { entryCount, isSharing, shareLog } = useErrorLog();
  if (entryCount === 0) return null;
  return (
    <Button variant="text" label={t('errorLog.share')} isDisabled={isSharing} onPress={shareLog} />
  );
}
