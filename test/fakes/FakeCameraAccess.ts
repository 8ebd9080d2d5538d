import type { CameraAccess, CameraPermission } from '../../src/utils/services/CameraAccess';

export class FakeCameraAccess implements CameraAccess {
  /** The current permission, and the answer to every prompt. */
  permission: CameraPermission = 'granted';

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }
}
