import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when `providerName` is not mounted above its caller. */
export function createRequiredContext<Value>(providerName: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${providerName} must be mounted above this component`);
    return value;
  }

  return [context, useRequiredContext];
}
