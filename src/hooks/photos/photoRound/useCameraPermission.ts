import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { reportError } from '../../../utils/common/reportError';
import type { CameraPermission } from '../../../utils/services/CameraAccess';
import { useForegroundEffect } from '../../useForegroundEffect';
import { useServices } from '../../useServices';

interface CameraPermissionState {
  /** `undefined` until the user has answered the prompt. */
  permission: CameraPermission | undefined;
  requestPermission: () => void;
}

/** Requests the permission on mount, and reads it again on foreground. */
export function useCameraPermission(): CameraPermissionState {
  const { cameraAccess } = useServices();
  const [permission, setPermission] = useState<CameraPermission>();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => cameraAccess.requestPermission(),
    onSuccess: (result) => setPermission(result),
    onError: () => setPermission('denied'),
  });

  useEffect(() => requestPermission(), [requestPermission]);
  useForegroundEffect(() => void cameraAccess.getPermission().then(setPermission, reportError));

  return { permission, requestPermission };
}
