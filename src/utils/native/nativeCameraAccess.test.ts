import { Camera } from 'expo-camera';
import { nativeCameraAccess } from './nativeCameraAccess';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps %j to %s', async (response, expectedPermission) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await nativeCameraAccess.requestPermission()).toBe(expectedPermission);
});
