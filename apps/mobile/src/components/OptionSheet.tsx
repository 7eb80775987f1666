import type { ReactNode } from 'react';
import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetOption extends Pick<
  ListRowProps,
  'title' | 'titleColor' | 'subtitle' | 'leading' | 'trailing' | 'isChecked'
> {
  onSelect: () => void;
}

interface OptionSheetProps {
  isVisible: boolean;
  title: string;
  options: SheetOption[];
  onClose: () => void;
}

/** A menu or a single choice. Selecting an option closes the sheet. */
export function OptionSheet({ options, ...sheetProps }: OptionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ onSelect, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            isSingleChoice
            onPress={() => {
              sheetProps.onClose();
              onSelect();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
