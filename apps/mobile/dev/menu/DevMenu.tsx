import type { ReactNode } from 'react';
import { useTestControls } from '../useTestControls';

export function DevMenu(): ReactNode {
  useTestControls();
  return null;
}
