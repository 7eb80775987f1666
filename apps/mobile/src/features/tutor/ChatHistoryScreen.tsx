import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen, ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWriteRecords } from '../../components/useWriteRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { goBack } from '../../lib/navigation';
import { useClock } from '../../store/ClockContext';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { getClassLabel } from '../classes/classes.rules';
import { useListThreadsQuery, type ThreadSummary } from './tutor.endpoints';
import { getTutorParams } from './tutorParams';

function ThreadRow({
  thread: { id, classId, title, lastMessageAt },
}: {
  thread: ThreadSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useClock();
  const askConfirmation = useAskConfirmation();
  const writeRecords = useWriteRecords();
  const classRecord = useListClassesQuery().data?.find((record) => record.id === classId);

  async function deleteThread(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('tutor.history.delete.title'),
      message: t('tutor.history.delete.message', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await writeRecords((writer) => writer.deleteRecords('chatThreads', [id]));
  }

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        classRecord ? getClassLabel(classRecord) : t('tutor.allClasses'),
        formatInstant(lastMessageAt),
      )}
      leading={<IconTile icon={MessageCircle} color={classRecord?.color} />}
      trailingControl={
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('tutor.history.delete.label', { title })}
          onPress={deleteThread}
        />
      }
      onPress={() =>
        router.dismissTo({
          pathname: '/tutor',
          params: getTutorParams(id, classId),
        })
      }
    />
  );
}

export function ChatHistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListThreadsQuery();
  if (!query.data) return <QueryFallbackScreen query={query} />;

  const header = <ScreenHeader title={t('tutor.history.title')} />;
  if (query.data.length === 0) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          title={t('tutor.history.empty.title')}
          message={t('tutor.history.empty.message')}
          action={{ label: t('tutor.history.empty.action'), onPress: goBack }}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <RowList rows={query.data} renderRow={(thread) => <ThreadRow thread={thread} />} />
    </Screen>
  );
}
