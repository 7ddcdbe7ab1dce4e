import type { StoreApi } from 'zustand/vanilla';

/** State that only its owner changes. A screen follows it with zustand's `useStore`. */
export type Observable<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>;
