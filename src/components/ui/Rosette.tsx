import { Image } from 'expo-image';
import type { ReactElement } from 'react';

/** The app's logo. */
export function Rosette({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require('../../../assets/splash-icon.png')}
      accessible={false}
      style={{ width: size, height: size }}
    />
  );
}
