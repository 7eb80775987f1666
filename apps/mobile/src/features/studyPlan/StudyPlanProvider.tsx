import type { PropsWithChildren, ReactNode } from 'react';

export function StudyPlanProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
