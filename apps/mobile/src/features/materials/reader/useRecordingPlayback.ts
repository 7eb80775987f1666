import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialPart } from '../../../api/generatedApi';
import { useShowToast } from '../../../components/ToastProvider';
import type { Playback, PlaybackStatus } from '../../../services/media/player';
import { useIsOnline, useSession } from '../../../store/SessionContext';
import { useIsCapturing } from '../../recording/RecorderContext';
import { getAuthorizationHeaders } from '../../uploads/accountFiles';
import { getPartUrl } from '../../uploads/sendUpload';
import type { MaterialEntry } from '../materials.endpoints';
import { listPartSpans, type PartSpan } from './playback.rules';

export interface RecordingPlayback extends PlaybackStatus {
  durationSec: number;
  playFrom: (positionSec: number) => void;
  pause: () => void;
}

/** Plays a recording's parts as one. Returns null for any other material. */
export function useRecordingPlayback(
  { id, durationSec }: MaterialEntry,
  parts: MaterialPart[] = [],
): RecordingPlayback | null {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const isCapturing = useIsCapturing();
  const openPart = useRef<{ partIndex: number; playback: Playback }>(null);
  const [status, setStatus] = useState<PlaybackStatus>({ state: 'paused', positionSec: 0 });

  const closePart = useCallback(() => {
    openPart.current?.playback.close();
    openPart.current = null;
    setStatus(({ positionSec }) => ({ state: 'paused', positionSec }));
  }, []);
  useFocusEffect(useCallback(() => closePart, [closePart]));

  if (!durationSec || parts.length === 0) return null;
  const spans = listPartSpans(parts, durationSec);

  function handleStatus(span: PartSpan, { state, positionSec }: PlaybackStatus): void {
    if (state === 'finished') return playFrom(span.endSec);
    if (state !== 'failed') return setStatus({ state, positionSec: span.startSec + positionSec });
    closePart();
    showToast({ message: t('materials.player.failed') });
  }

  function playFrom(positionSec: number): void {
    if (isCapturing) return showToast({ message: t('materials.player.recorderBusy') });
    if (!isOnline && !openPart.current) return showToast({ message: t('materials.player.failed') });
    const span = spans.find(({ endSec }) => positionSec < endSec);
    if (span?.partIndex !== openPart.current?.partIndex) closePart();
    if (!span) return setStatus({ state: 'paused', positionSec: 0 });

    setStatus({ state: 'loading', positionSec });
    const partPositionSec = positionSec - span.startSec;
    if (openPart.current) {
      openPart.current.playback.seekTo(partPositionSec);
      return openPart.current.playback.play();
    }
    const { apiUrl, player } = session.services;
    const source = {
      uri: apiUrl + getPartUrl(id, span.partIndex),
      headers: getAuthorizationHeaders(session),
    };
    openPart.current = {
      partIndex: span.partIndex,
      playback: player.startPlayback(source, partPositionSec, (partStatus) =>
        handleStatus(span, partStatus),
      ),
    };
  }

  // A part that is still loading would start by itself, so it is closed instead.
  const pause = (): void =>
    status.state === 'playing' ? openPart.current?.playback.pause() : closePart();
  return { ...status, durationSec, playFrom, pause };
}
