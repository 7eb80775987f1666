import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { ClassRecord } from '../../db/records';

interface ClassCheckRowProps {
  classRecord: ClassRecord;
  isChecked: boolean;
  onPress: () => void;
}

export function ClassCheckRow({
  classRecord: { name, code, color },
  ...rowProps
}: ClassCheckRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={code}
      leading={<IconTile icon={BookOpen} color={color} />}
    />
  );
}
