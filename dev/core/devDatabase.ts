import { NewerDatabaseError, type SqlConnection } from '@/src/core/application/ports/database';

import { createDevControl } from '../controls/registry';

/** Wraps the user database so that the `database` control can produce its loading and failure states. */
export function createFaultyOpener(
  openConnection: () => Promise<SqlConnection>,
): () => Promise<SqlConnection> {
  const control = createDevControl('database', [
    'normal',
    'slow',
    'readFails',
    'writeFails',
    'openFails',
    'newerVersion',
  ]);

  function throwOnFault(fault: ReturnType<typeof control.getState>): void {
    if (control.getState() === fault) throw new Error(`dev control database is ${fault}`);
  }

  async function waitWhileSlow(): Promise<void> {
    while (control.getState() === 'slow') await new Promise((resolve) => setTimeout(resolve, 100));
  }

  return async () => {
    throwOnFault('openFails');
    if (control.getState() === 'newerVersion') throw new NewerDatabaseError(2, 1);
    const connection = await openConnection();
    return {
      execute: connection.execute,
      async run(sql, parameters) {
        throwOnFault('writeFails');
        return connection.run(sql, parameters);
      },
      async getAll(sql, parameters) {
        await waitWhileSlow();
        throwOnFault('readFails');
        return connection.getAll(sql, parameters);
      },
    };
  };
}
