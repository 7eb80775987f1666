import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

interface DeferredProps extends PropsWithChildren {
  /** Shown until the first background render. Without it, the children mount at once. */
  fallback?: ReactNode;
}

/** Renders its children in the background, so that they never delay the rest of an update. */
export function Deferred({ children, fallback }: DeferredProps): ReactNode {
  return useDeferredValue(children, fallback);
}
