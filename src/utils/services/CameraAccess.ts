/** After `denied` the system can prompt again. Only the system settings can change `blocked`. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

/** The permission of the in-app camera. */
export interface CameraAccess {
  getPermission(): Promise<CameraPermission>;
  /** Shows the system prompt if it is needed and the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
}
