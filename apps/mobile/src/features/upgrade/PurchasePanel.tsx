import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Skeleton } from '../../components/Skeleton';
import { TextButton } from '../../components/TextButton';
import { useIsOnline } from '../../store/SessionContext';
import { LinkRow } from './LinkRow';
import { PlanCards } from './PlanCards';
import { usePurchase } from './usePurchase';

const SKELETON_HEIGHTS = [90, 54];
const NOTICE_STYLES = {
  pending: { tone: 'primary', icon: Hourglass },
  unavailable: { tone: 'primary', icon: Hourglass },
  nothing_to_restore: { tone: 'neutral', icon: Info },
  unsent: { tone: 'warning', icon: CloudOff },
  timed_out: { tone: 'warning', icon: Hourglass },
  refused: { tone: 'danger', icon: CircleAlert },
  invalid: { tone: 'danger', icon: CircleAlert },
  failed: { tone: 'danger', icon: CircleAlert },
} as const;

export function PurchasePanel({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { plans, status, reloadPlans, buyPlan, restorePurchase, resendReceipt } = usePurchase();
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const isRunning = status === 'running';

  function renderNotice(): ReactNode {
    if (isRunning || status === 'idle' || status === 'accepted' || status === 'cancelled')
      return <OfflineBanner message={t('upgrade.offline')} />;
    return (
      <Banner
        {...NOTICE_STYLES[status]}
        title={t(`upgrade.notices.${status}.title`)}
        message={t(`upgrade.notices.${status}.message`)}
      />
    );
  }

  function renderOffer(): ReactNode {
    // Offering a plan here could charge the student twice.
    if (resendReceipt)
      return <Button label={t('upgrade.activate')} isLoading={isRunning} onPress={resendReceipt} />;
    if (status === 'unavailable' || status === 'pending') return null;
    if (!plans) return <Skeleton heights={SKELETON_HEIGHTS} />;
    const planId = selectedPlanId ?? plans[0]?.id;
    if (planId === undefined) return <Button label={t('common.retry')} onPress={reloadPlans} />;
    return (
      <>
        <PlanCards plans={plans} selectedPlanId={planId} onSelect={setSelectedPlanId} />
        <Button
          label={t(isRunning ? 'upgrade.waiting' : 'upgrade.buy')}
          isLoading={isRunning}
          isDisabled={!isOnline && !isRunning}
          onPress={() => buyPlan(planId)}
        />
      </>
    );
  }

  const canRestore = status !== 'unavailable' && !resendReceipt;
  return (
    <>
      {renderNotice()}
      {renderOffer()}
      <LinkRow>
        {canRestore && (
          <TextButton
            label={t('upgrade.restore')}
            isDisabled={isRunning || !isOnline}
            onPress={restorePurchase}
          />
        )}
        <TextButton label={t(canRestore ? 'common.notNow' : 'common.close')} onPress={onClose} />
      </LinkRow>
    </>
  );
}
