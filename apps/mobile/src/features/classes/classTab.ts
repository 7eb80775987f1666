import type { ReactElement } from 'react';
import type { ClassRecord } from '../../db/records';

/** A tab of Class detail renders its own list, with `listHeader` at the top, and its own ScreenFooter. */
export interface ClassTabProps {
  classRecord: ClassRecord;
  listHeader: ReactElement;
}
