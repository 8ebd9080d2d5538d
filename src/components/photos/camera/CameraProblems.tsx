import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import type { CameraPermission } from '../../../utils/services/CameraAccess';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';

interface CameraDeniedViewProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequest: () => void;
}

export function CameraDeniedView({ permission, onRequest }: CameraDeniedViewProps): ReactElement {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const isBlocked = permission === 'blocked';
  return (
    <EmptyState
      icon="lock-outline"
      tone="warning"
      title={t('photos.denied.camera.title')}
      message={isBlocked ? t('photoRound.settingsMessage') : t('photoRound.permissionMessage')}
    >
      {isBlocked ? (
        <Button
          label={t('common.openSystemSettings')}
          onPress={() => void systemUi.openAppSettings()}
        />
      ) : (
        <Button label={t('photoRound.allowCamera')} onPress={onRequest} />
      )}
    </EmptyState>
  );
}

export function CameraFailedView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="danger"
      title={t('photoRound.cameraFailedTitle')}
      message={t('photoRound.cameraFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
