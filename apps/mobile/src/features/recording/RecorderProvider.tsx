import type { PropsWithChildren, ReactNode } from 'react';

export function RecorderProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
