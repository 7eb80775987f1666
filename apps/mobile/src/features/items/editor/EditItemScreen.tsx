import { router, useLocalSearchParams } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../../api/generatedApi';
import { IconTile } from '../../../components/IconTile';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { QueryFallbackScreen } from '../../../components/QueryFallback';
import { useShowToast } from '../../../components/ToastProvider';
import { useWriteRecords } from '../../../components/useWriteRecords';
import type { ClassRecord, Item } from '../../../db/records';
import { useClock } from '../../../store/ClockContext';
import { useListClassesQuery } from '../../classes/classes.endpoints';
import { useGetItemQuery } from '../items.endpoints';
import { ItemForm } from './ItemForm';
import { getChangedFields, getFormValues, type ParsedItemForm } from './itemForm.rules';
import { ReadOnlyItem } from './ReadOnlyItem';
import { updateItem } from './updateItem';

function ItemEditor({
  item,
  classRecords,
}: {
  item: Item;
  classRecords: ClassRecord[];
}): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useClock();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  // A pull can change `item` while the form is open.
  const [initialItem] = useState(item);

  function saveItem(values: ParsedItemForm, meetings: Meeting[]): Promise<boolean> {
    return writeRecords((writer) =>
      updateItem(writer, item.id, getChangedFields(initialItem, values, meetings, timeZone)),
    );
  }

  async function deleteItem(): Promise<boolean> {
    if (!(await writeRecords((writer) => writer.deleteRecords('items', [item.id])))) return false;
    showToast({
      message: t('items.deleted', { title: item.title }),
      action: {
        label: t('common.undo'),
        onPress: () => writeRecords((writer) => writer.saveRecords('items', [item])),
      },
    });
    return true;
  }

  return (
    <ItemForm
      initialValues={getFormValues(initialItem, timeZone)}
      classRecords={classRecords}
      onSave={saveItem}
      onDelete={deleteItem}
    >
      {item.type === 'exam' && (
        <ListGroup>
          <ListRow
            title={t('items.readiness.title')}
            subtitle={t('items.readiness.subtitle')}
            leading={<IconTile icon={Target} />}
            hasChevron
            onPress={() => router.navigate(`/exam/${item.id}`)}
          />
        </ListGroup>
      )}
    </ItemForm>
  );
}

export function EditItemScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const itemQuery = useGetItemQuery(itemId);
  const classesQuery = useListClassesQuery();
  if (!itemQuery.data) return <QueryFallbackScreen query={itemQuery} />;
  if (!classesQuery.data) return <QueryFallbackScreen query={classesQuery} />;

  const item = itemQuery.data;
  const classRecord = classesQuery.data.find(({ id }) => id === item.classId);
  if (classRecord?.isActive === false)
    return <ReadOnlyItem item={item} classRecord={classRecord} />;
  return <ItemEditor key={item.id} item={item} classRecords={classesQuery.data} />;
}
