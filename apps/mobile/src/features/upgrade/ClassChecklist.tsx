import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { ClassRecord } from '../../db/records';

interface ClassChecklistProps {
  classRecords: ClassRecord[];
  selectedIds: string[];
  onToggle: (classId: string) => void;
}

export function ClassChecklist({
  classRecords,
  selectedIds,
  onToggle,
}: ClassChecklistProps): ReactNode {
  return (
    <ListGroup>
      {classRecords.map(({ id, name, code, color }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={code}
          leading={<IconTile icon={BookOpen} color={color} />}
          isChecked={selectedIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </ListGroup>
  );
}
