import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPassagesQuery } from '../../api/generatedApi';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import { MaterialHeader } from './MaterialHeader';
import type { MaterialEntry } from './materials.endpoints';
import type { FailedStatus } from './materialStatus.rules';
import { PlayerBar } from './reader/PlayerBar';
import { useRecordingPlayback } from './reader/useRecordingPlayback';
import { useRetryMaterial } from './useRetryMaterial';

interface MaterialFailureProps {
  entry: MaterialEntry;
  status: FailedStatus;
}

export function MaterialFailure({ entry, status }: MaterialFailureProps): ReactNode {
  const { t } = useTranslation();
  const retryMaterial = useRetryMaterial(entry);
  const { data: content } = useGetPassagesQuery(
    { id: entry.id },
    { skip: entry.source === 'upload' },
  );
  const playback = useRecordingPlayback(entry, content?.parts);

  function replaceMaterial(): void {
    router.replace(`/class/${entry.classId}/upload?kind=${entry.kind}&replacedId=${entry.id}`);
  }

  function renderAction(): ReactNode {
    if (!entry.classRecord.isActive) return <ReadOnlyBanner />;
    if (status.canRetry)
      return <Button icon={RotateCw} label={t('common.retry')} onPress={retryMaterial} />;
    if (entry.kind === 'recording') return null;
    return (
      <Button icon={FileUp} label={t('materials.progress.replace')} onPress={replaceMaterial} />
    );
  }

  return (
    <ScrollScreen
      header={<MaterialHeader entry={entry} parts={content?.parts} />}
      footer={renderAction()}
    >
      <EmptyState
        pose={status.failure === 'transcription_unavailable' ? 'sleeping' : 'worried'}
        title={t(`materials.failures.${status.failure}.summary`)}
        message={t(`materials.failures.${status.failure}.advice`)}
      />
      {playback && <PlayerBar playback={playback} />}
    </ScrollScreen>
  );
}
