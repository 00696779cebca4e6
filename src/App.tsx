import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { RootProviders } from '@/providers/RootProviders';
import type { Services } from '@/services/services';

const routeModules = require.context('../app');

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  return (
    <RootProviders services={services}>
      <ExpoRoot context={routeModules} />
    </RootProviders>
  );
}
