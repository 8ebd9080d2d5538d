import { Button } from './Button';
import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from 'react-i18next';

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
