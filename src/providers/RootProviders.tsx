import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DesignProvider } from '@/design-system/DesignProvider';
import { COLORS } from '@/design-system/tokens';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/servicesContext';

import { createQueryClient } from './queryClient';
import { StartupGate } from './StartupGate';
import { Telemetry } from './Telemetry';

type RootProvidersProps = PropsWithChildren<{ services: Services }>;

export function RootProviders({ services, children }: RootProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <DesignProvider>
            <StartupGate>
              {children}
              <Telemetry />
            </StartupGate>
          </DesignProvider>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
