import { createContext, use } from 'react';

interface LockContextValue {
  isLocked: boolean;
  /** The routes that stay mounted, but hidden, while `isLocked` is true. */
  retainedRouteKeys: readonly string[];
}

export const LockContext = createContext<LockContextValue>({
  isLocked: false,
  retainedRouteKeys: [],
});

export const useIsLocked = (): boolean => use(LockContext).isLocked;
