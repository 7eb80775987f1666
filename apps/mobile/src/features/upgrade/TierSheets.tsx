import { useEffect, useState, type ReactNode } from 'react';
import { subscribeToForeground } from '../../lib/foreground';
import { useAccount } from '../../store/account';
import { useIsOnline, useStoreSelector } from '../../store/SessionContext';
import { useActiveClasses } from '../classes/useActiveClasses';
import { LapsePrompt } from './LapsePrompt';
import { UpgradeSheet } from './UpgradeSheet';

export function TierSheets(): ReactNode {
  const { limits } = useAccount();
  const isOnline = useIsOnline();
  const reason = useStoreSelector((state) => state.upgrade.reason);
  const [isPromptDismissed, setIsPromptDismissed] = useState(false);
  const activeClassCount = useActiveClasses().length;
  const exceedsClassLimit = activeClassCount > limits.maxActiveClasses;

  // A dismissed prompt returns with the app, but only when the choice can be saved.
  useEffect(
    () => (isOnline ? subscribeToForeground(() => setIsPromptDismissed(false)) : undefined),
    [isOnline],
  );

  return (
    <>
      <LapsePrompt
        isEnabled={exceedsClassLimit && !isPromptDismissed && reason === null}
        onDismiss={() => setIsPromptDismissed(true)}
      />
      <UpgradeSheet reason={reason} activeClassCount={activeClassCount} />
    </>
  );
}
