import type { PropsWithChildren, ReactNode } from 'react';

export function UploadQueueProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
