import type { ReactNode } from 'react';
import type { ClassTabProps } from '../classes/classTab';

export function ClassMaterialsTab({ listHeader }: ClassTabProps): ReactNode {
  return listHeader;
}
