import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useShowToast } from '../../components/ToastProvider';
import { i18n } from '../../i18n/i18n';
import { useSession } from '../../store/SessionContext';
import { createLectureRecorder } from './lectureRecorder';
import { RecorderContext } from './RecorderContext';
import { RecordingBarFrame } from './RecordingBarFrame';

/** Owns the recorder above the screens, so that it runs until it is stopped or the student signs out. */
export function RecorderProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession();
  const showToast = useShowToast();
  const [recorder] = useState(() =>
    createLectureRecorder(session, (result) =>
      showToast({ message: i18n.t(`recording.results.${result}`) }),
    ),
  );
  useEffect(() => recorder.activateRecorder(), [recorder]);
  return (
    <RecorderContext value={recorder}>
      <RecordingBarFrame>{children}</RecordingBarFrame>
    </RecorderContext>
  );
}
