import type { ReactNode } from 'react';
import type { ClassTabProps } from '../classes/classTab';

export function ClassStudyTab({ listHeader }: ClassTabProps): ReactNode {
  return listHeader;
}
