import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorLogContext, useErrorRecording } from '../hooks/errorLog/useErrorLog';
import { reportError } from '../utils/common/reportError';
import type { Services } from '../utils/services/Services';
import { CollectionGate } from './startup/CollectionGate';
import { DateTimePickerContext, type DateTimePickerProps } from './ui/form/DateTimePicker';

export interface AppProps {
  services: Services;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    defaultOptions: {
      // All data is local and changes only through commands, which invalidate their queries.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      // A finished mutation can hold a whole import plan.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ services, DateTimePicker }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const errorLog = useErrorRecording(services);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <DateTimePickerContext value={DateTimePicker}>
              <ErrorLogContext value={errorLog}>
                <CollectionGate services={services} />
              </ErrorLogContext>
            </DateTimePickerContext>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
