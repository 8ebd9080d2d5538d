import { useCallback, useEffect, useState } from 'react';
import { reportError } from '../../../utils/common/reportError';
import { useForegroundEffect } from '../../useForegroundEffect';

/** Android reports no error while another app holds the camera. */
const START_TIMEOUT_MS = 10_000;

type CameraStatus = 'off' | 'starting' | 'ready' | 'failed';

interface CameraState {
  /** The caller mounts the camera for `starting` and `ready`. */
  status: CameraStatus;
  handleReady: () => void;
  handleError: (error: Error) => void;
  restartCamera: () => void;
}

export function useCameraStatus(isEnabled: boolean): CameraState {
  const [status, setStatus] = useState<CameraStatus>('off');
  if (isEnabled && status === 'off') setStatus('starting');
  if (!isEnabled && status !== 'off') setStatus('off');

  const handleError = useCallback((error: Error) => {
    reportError(error);
    setStatus('failed');
  }, []);

  function handleReady(): void {
    // iOS also reports a camera as ready after its error.
    setStatus((currentStatus) => (currentStatus === 'starting' ? 'ready' : currentStatus));
  }

  function restartCamera(): void {
    if (status === 'failed') setStatus('starting');
  }

  useEffect(() => {
    if (status !== 'starting') return undefined;
    const timer = setTimeout(
      () => handleError(new Error(`The camera did not start within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status, handleError]);
  // A running camera needs nothing: both platforms stop it in the background and resume it.
  useForegroundEffect(restartCamera);

  return { status, handleReady, handleError, restartCamera };
}
