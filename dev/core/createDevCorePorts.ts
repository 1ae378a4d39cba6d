import type { CorePorts } from '@/src/core/application/ports/core';
import { createCorePorts } from '@/src/core/infrastructure/device/createCorePorts';

import { createDevClock } from './devClock';
import { createFaultyOpener } from './devDatabase';
import { createDevNetwork } from './devNetwork';

export function createDevCorePorts(): CorePorts {
  const ports = createCorePorts();
  return {
    ...ports,
    openUserConnection: createFaultyOpener(ports.openUserConnection),
    clock: createDevClock(ports.clock),
    network: createDevNetwork(ports.network),
  };
}
