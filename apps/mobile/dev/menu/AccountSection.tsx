import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { SignInResult } from '../../src/api/generatedApi';
import { Field } from '../../src/components/Field';
import { useShowToast } from '../../src/components/ToastProvider';
import { Typography } from '../../src/components/Typography';
import { useAuthState, useSessionManager } from '../../src/features/auth/SessionManagerContext';
import { useServices } from '../../src/services/ServicesContext';
import type { FakeBilling } from '../billing.fake';
import { callDevRoute } from '../devApi';
import { ChoiceField } from './ChoiceField';

function LatestCode(): ReactNode {
  const services = useServices();
  const [text, setText] = useState('…');
  useEffect(() => {
    callDevRoute<{ code: string | null }>(services, 'GET', 'latest-code').then(
      ({ code }) => setText(code ?? 'None yet'),
      () => setText(`No answer from ${services.apiUrl}`),
    );
  }, [services]);
  return (
    <Field label="Latest sign-in code">
      <Typography variant="title" selectable>
        {text}
      </Typography>
    </Field>
  );
}

export function AccountSection({ closeMenu }: { closeMenu: () => void }): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const { signIn } = useSessionManager();
  const email = useAuthState().session?.store.getState().account.email;
  const billing = services.billing as FakeBilling;
  const { outcome } = useSyncExternalStore(billing.state.subscribe, billing.state.get);

  async function runAction(action: () => unknown): Promise<void> {
    closeMenu();
    try {
      await action();
    } catch (error) {
      showToast({ message: String(error) });
    }
  }

  const signInAs = (testEmail: string): Promise<void> =>
    runAction(async () =>
      signIn(await callDevRoute<SignInResult>(services, 'POST', 'sessions', { email: testEmail })),
    );
  const setGenerationFault = (isFailing: boolean): Promise<void> =>
    runAction(() => callDevRoute(services, 'PUT', 'generation-fault', { email, isFailing }));

  if (!email) {
    return (
      <>
        <ChoiceField
          label="Sign in to a test account"
          actions={{
            'Free student': () => signInAs('free@example.com'),
            'Premium student': () => signInAs('premium@example.com'),
          }}
        />
        <LatestCode />
      </>
    );
  }
  return (
    <>
      <ChoiceField
        label="Subscription"
        actions={{
          'Grant premium': () => runAction(billing.grantPremium),
          'Lapse premium': () => runAction(billing.lapsePremium),
        }}
      />
      <ChoiceField
        label="Purchases end as"
        selectedLabel={outcome}
        actions={{
          granted: () => billing.state.update({ outcome: 'granted' }),
          refused: billing.refusePurchases,
          timed_out: billing.timeOutPurchases,
          unavailable: () => billing.state.update({ outcome: 'unavailable' }),
        }}
      />
      <ChoiceField
        label="Generation from the current materials"
        actions={{
          'Make it fail': () => setGenerationFault(true),
          'Make it succeed': () => setGenerationFault(false),
        }}
      />
    </>
  );
}
