import { type ComponentType, type ReactElement, useReducer } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorLogContext, useErrorRecording } from '../hooks/errorLog/useErrorLog';
import { ScaledWindowWidthContext } from '../hooks/ui/useScaledWindowWidth';
import type { Services } from '../utils/services/Services';
import { CameraContext, type CameraProps } from './photos/camera/Camera';
import { CollectionGate } from './startup/CollectionGate';
import { QueryProvider } from './startup/QueryProvider';
import { DateTimePickerContext, type DateTimePickerProps } from './ui/form/DateTimePicker';

interface AppProps {
  services: Services;
  Camera: ComponentType<CameraProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export function App({ services, Camera, DateTimePicker }: AppProps): ReactElement {
  const [mountKey, remountApp] = useReducer((key: number) => key + 1, 0);
  const errorLog = useErrorRecording(services);
  const { width, fontScale } = useWindowDimensions();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryProvider key={mountKey}>
            <DateTimePickerContext value={DateTimePicker}>
              <CameraContext value={Camera}>
                <ErrorLogContext value={errorLog}>
                  <ScaledWindowWidthContext value={width / fontScale}>
                    <CollectionGate services={services} remountApp={remountApp} />
                  </ScaledWindowWidthContext>
                </ErrorLogContext>
              </CameraContext>
            </DateTimePickerContext>
          </QueryProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
