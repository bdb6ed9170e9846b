import { type Context, useContext } from 'react';

/** Reads a context whose default is null. Throws if no provider is mounted above the caller. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('useRequiredContext: context has no provider above this component');
  return value;
}
