import { type AxiosAdapter, AxiosError } from 'axios';

import type { NetworkMonitor, Unsubscribe } from '@/context';

import { Observable } from './Observable';

export class FakeNetwork implements NetworkMonitor {
  readonly isConnected = new Observable(true);

  subscribe(listener: (isConnected: boolean) => void): Unsubscribe {
    listener(this.isConnected.get());
    return this.isConnected.subscribe(listener);
  }

  /** Returns an axios adapter that fails each request while disconnected and otherwise calls `adapter`. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      if (!this.isConnected.get()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}
