import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { AppState } from 'react-native';
import { useWriteRecords } from '../../components/useWriteRecords';
import { useSession } from '../../store/SessionContext';
import { findClass } from '../classes/classes.endpoints';
import { createStudyTimer } from './studyTimer';

/** Logs study time while the screen is focused and in the foreground. Call the result on each of the student's actions. */
export function useStudyTimer(classId: string): () => void {
  const session = useSession();
  const writeRecords = useWriteRecords();
  const timer = useMemo(
    () =>
      createStudyTimer(session.services, (timedSession) => {
        if (session.hasEnded) return;
        void writeRecords(async (writer) => {
          if (!(await findClass(writer.executor, classId))?.isActive) return;
          await writer.saveRecords('studySessions', [
            { ...timedSession, classId, studySetId: null, scorePct: null },
          ]);
        });
      }),
    [classId, session, writeRecords],
  );

  useFocusEffect(
    useCallback(() => {
      timer.start();
      const subscription = AppState.addEventListener('change', (state) =>
        state === 'active' ? timer.start() : timer.stop(),
      );
      return () => {
        subscription.remove();
        timer.stop();
      };
    }, [timer]),
  );

  return timer.recordActivity;
}
