import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createQueryClient } from './src/api/queryClient.js';
import AppearanceProvider from './src/components/AppearanceProvider.jsx';
import { ServicesContext } from './src/hooks/useServices.js';
import Root from './src/routes/Root.jsx';

export default function App({ store, services }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <Root />
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
