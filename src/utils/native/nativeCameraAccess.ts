import { Camera, type PermissionResponse } from 'expo-camera';
import type { CameraAccess, CameraPermission } from '../services/CameraAccess';

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

export const nativeCameraAccess: CameraAccess = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
};
