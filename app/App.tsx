import { type ReactElement, useEffect, useState } from 'react';

import type { Services } from '@/context';
import { AppNavigator } from '@/navigation/AppNavigator';
import { createAppStore } from '@/store/createAppStore';

import { AppProviders } from './AppProviders';

export function App({ services }: { services: Services }): ReactElement {
  const [{ store, start }] = useState(() => createAppStore(services));
  useEffect(start, [start]);

  return (
    <AppProviders services={services} store={store}>
      <AppNavigator />
    </AppProviders>
  );
}
