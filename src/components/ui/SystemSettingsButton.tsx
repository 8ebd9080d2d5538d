import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { Button } from './Button';

/** The action of a warning about a denied permission. */
export function SystemSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  return (
    <Button
      variant="text"
      tone="warning"
      label={t('common.openSystemSettings')}
      onPress={() => void systemUi.openAppSettings()}
    />
  );
}
