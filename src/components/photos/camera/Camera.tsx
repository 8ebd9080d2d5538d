import {
  type ComponentType,
  createContext,
  createElement,
  type ReactElement,
  type Ref,
} from 'react';
import { useRequiredContext } from '../../../hooks/useRequiredContext';

export interface CameraHandle {
  /** Resolves to the URI of a JPEG in the cache, which the caller moves or deletes. */
  takePicture: () => Promise<string>;
}

/**
 * The back camera, which runs while mounted. It fills its parent, which must be 3:4: a picture then
 * holds exactly what the preview shows.
 */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: (error: Error) => void;
}

export const CameraContext = createContext<ComponentType<CameraProps> | null>(null);

export function Camera(props: CameraProps): ReactElement {
  return createElement(useRequiredContext(CameraContext, 'CameraContext'), props);
}
