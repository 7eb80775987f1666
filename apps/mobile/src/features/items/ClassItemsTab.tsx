import type { ReactNode } from 'react';
import type { ClassTabProps } from '../classes/classTab';

export function ClassItemsTab({ listHeader }: ClassTabProps): ReactNode {
  return listHeader;
}
