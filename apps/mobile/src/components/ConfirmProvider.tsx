import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../lib/useRequiredContext';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Typography } from './Typography';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type AskConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<AskConfirmation | null>(null);

/** The question appears once every open sheet has closed. */
export function useAskConfirmation(): AskConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [request, setRequest] = useState<
    (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);
  const askConfirmation = useCallback<AskConfirmation>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...confirmation, resolve }));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  const buttons = request && (
    <>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => resolveRequest(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => resolveRequest(false)}
      />
    </>
  );
  return (
    <ConfirmContext value={askConfirmation}>
      {children}
      <Sheet
        isVisible={request !== null}
        title={request?.title ?? ''}
        onClose={() => resolveRequest(false)}
        footer={buttons}
      >
        <Typography color="textSecondary">{request?.message}</Typography>
      </Sheet>
    </ConfirmContext>
  );
}
