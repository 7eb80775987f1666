import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { useShowToast } from '../../components/ToastProvider';
import { subscribeToForeground } from '../../lib/foreground';
import type { PermissionStatus } from '../../services/permission';
import { useServices } from '../../services/ServicesContext';
import { useRecorder } from './RecorderContext';

interface RecorderControls {
  /** The microphone permission's status after a refused request. */
  deniedPermission: PermissionStatus | null;
  startRecording: () => Promise<void>;
  pauseRecording: () => Promise<void>;
  saveRecording: () => Promise<void>;
  discardRecording: () => Promise<void>;
}

/** Adds the permission request, the confirmation and the error messages to the recorder's actions. */
export function useRecorderControls(classId: string): RecorderControls {
  const { t } = useTranslation();
  const { recorder: microphone, playHaptic } = useServices();
  const recorder = useRecorder();
  const showToast = useShowToast();
  const askConfirmation = useAskConfirmation();
  const [deniedPermission, setDeniedPermission] = useState<PermissionStatus | null>(null);
  const reportSaveFailure = (): void => showToast({ message: t('common.saveFailed') });

  useEffect(() => {
    async function clearDenialIfGranted(): Promise<void> {
      if ((await microphone.getPermission()) === 'granted') setDeniedPermission(null);
    }
    return subscribeToForeground(() => void clearDenialIfGranted());
  }, [microphone]);

  return {
    deniedPermission,
    async startRecording() {
      const permission = await microphone.requestPermission();
      setDeniedPermission(permission === 'granted' ? null : permission);
      if (permission !== 'granted') return;
      playHaptic('selection');
      await recorder
        .startRecording(classId)
        .catch(() => showToast({ message: t('recording.startFailed') }));
    },
    pauseRecording: () => recorder.pauseRecording().catch(reportSaveFailure),
    saveRecording: () => recorder.saveRecording().catch(reportSaveFailure),
    async discardRecording() {
      const isConfirmed = await askConfirmation({
        title: t('recording.discard.title'),
        message: t('recording.discard.message'),
        confirmLabel: t('recording.discard.action'),
        isDestructive: true,
      });
      if (isConfirmed) await recorder.discardRecording().catch(reportSaveFailure);
    },
  };
}
