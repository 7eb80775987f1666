import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../../api/generatedApi';
import { QueryFallbackScreen } from '../../../components/QueryFallback';
import { ScrollScreen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useShowToast } from '../../../components/ToastProvider';
import { useWriteRecords } from '../../../components/useWriteRecords';
import { useServices } from '../../../services/ServicesContext';
import { useClock } from '../../../store/ClockContext';
import { parseDateParam } from '../../calendar/parseDateParam';
import { useListClassesQuery } from '../../classes/classes.endpoints';
import { NoClassesState } from '../../classes/NoClassesState';
import { createItem } from '../itemDefaults';
import { ItemForm } from './ItemForm';
import { getBlankFormValues, listNewItemFields, type ParsedItemForm } from './itemForm.rules';

export function AddItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { timeZone } = useClock();
  const showToast = useShowToast();
  const writeRecords = useWriteRecords();
  const params = useLocalSearchParams<{ classId?: string; date?: string }>();
  const query = useListClassesQuery();
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const activeClasses = query.data.filter(({ isActive }) => isActive);
  if (activeClasses.length === 0)
    return (
      <ScrollScreen header={<ScreenHeader title={t('items.new')} />}>
        <NoClassesState title={t('items.noClasses.title')} message={t('items.noClasses.message')} />
      </ScrollScreen>
    );
  const initialClass = activeClasses.find(
    ({ id }) => id === params.classId || activeClasses.length === 1,
  );
  const initialDate = parseDateParam(params.date);

  async function addItems(values: ParsedItemForm, meetings: Meeting[]): Promise<boolean> {
    const newItems = listNewItemFields(values, meetings, timeZone).map((fields) =>
      createItem({ ...fields, id: createId() }),
    );
    if (!(await writeRecords((writer) => writer.saveRecords('items', newItems)))) return false;
    const itemIds = newItems.map(({ id }) => id);
    showToast({
      message: t('items.added', { count: newItems.length, title: values.title }),
      action: {
        label: t('common.undo'),
        onPress: () => writeRecords((writer) => writer.deleteRecords('items', itemIds)),
      },
    });
    return true;
  }

  return (
    <ItemForm
      initialValues={getBlankFormValues(initialClass?.id ?? '', initialDate ?? null)}
      classRecords={query.data}
      onSave={addItems}
    />
  );
}
