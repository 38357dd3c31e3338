import type { StoreApi } from 'zustand/vanilla';

/** The read side of a zustand store. Only the service that owns a store writes to it. */
export type ReadableStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

export type Unsubscribe = () => void;
