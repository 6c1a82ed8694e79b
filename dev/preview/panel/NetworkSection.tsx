import type { ReactElement } from 'react';

import type { PreviewPhone } from '../createPreviewPhone';
import { useObservable } from './useObservable';

export function NetworkSection({ network }: Pick<PreviewPhone, 'network'>): ReactElement {
  const isConnected = useObservable(network.isConnected);
  return (
    <section>
      <h2>Network</h2>
      <label>
        <input type="checkbox" checked={!isConnected} onChange={() => network.isConnected.set(!isConnected)} />
        Airplane mode
      </label>
    </section>
  );
}
