import type { NetworkMonitor } from '@/src/core/application/ports/core';

import { createDevControl } from '../controls/registry';

const networkControl = createDevControl('network', ['wifi', 'cellular', 'offline', 'device']);

export function createDevNetwork(deviceNetwork: NetworkMonitor): NetworkMonitor {
  const network: NetworkMonitor = {
    async getConnectionType() {
      const connectionType = networkControl.getState();
      return connectionType === 'device' ? deviceNetwork.getConnectionType() : connectionType;
    },
    subscribe(listener) {
      const notify = (): void => void network.getConnectionType().then(listener);
      const subscriptions = [networkControl.subscribe(notify), deviceNetwork.subscribe(notify)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
  return network;
}
