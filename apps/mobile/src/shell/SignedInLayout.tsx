import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useAuthState } from '../features/auth/SessionManagerContext';
import { RecorderProvider } from '../features/recording/RecorderProvider';
import { StudyPlanProvider } from '../features/studyPlan/StudyPlanProvider';
import { TierSheets } from '../features/upgrade/TierSheets';
import { UploadQueueProvider } from '../features/uploads/UploadQueueProvider';
import { Deferred } from '../lib/Deferred';
import { ClockProvider } from '../store/ClockContext';
import { SessionContext } from '../store/SessionContext';
import { BackgroundTasks } from './BackgroundTasks';

export function SignedInLayout(): ReactNode {
  const { session } = useAuthState();
  if (!session) return null;
  return (
    <SessionContext key={session.token} value={session}>
      <Provider store={session.store}>
        <ClockProvider>
          <UploadQueueProvider>
            <RecorderProvider>
              <StudyPlanProvider>
                <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
              </StudyPlanProvider>
            </RecorderProvider>
          </UploadQueueProvider>
          <Deferred fallback={null}>
            <TierSheets />
            <BackgroundTasks />
          </Deferred>
        </ClockProvider>
      </Provider>
    </SessionContext>
  );
}
