import { useEffect, useState } from 'react';

import type { ConnectionType } from '@/src/core/application/ports/core';

import { useServices } from './ServicesProvider';

/** Returns undefined until the first reading. */
export function useConnectionType(): ConnectionType | undefined {
  const { network } = useServices();
  const [connectionType, setConnectionType] = useState<ConnectionType>();

  useEffect(() => {
    void network
      .getConnectionType()
      .then((initialType) => setConnectionType((current) => current ?? initialType));
    return network.subscribe(setConnectionType);
  }, [network]);

  return connectionType;
}
