import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { useSession } from '../../store/SessionContext';
import { upgradeSlice, type UpgradeReason } from '../../store/upgradeSlice';
import { PremiumBenefits } from './PremiumBenefits';
import { PurchasePanel } from './PurchasePanel';

/** With larger text the plans and buttons can outgrow the screen, so they scroll with the rest. */
const MAX_FIXED_FOOTER_FONT_SCALE = 1.2;

interface UpgradeSheetProps {
  /** Null hides the sheet. */
  reason: UpgradeReason | null;
  activeClassCount: number;
}

export function UpgradeSheet({ reason, activeClassCount }: UpgradeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { tier, limits } = useAccount();
  const isFooterFixed = useWindowDimensions().fontScale <= MAX_FIXED_FOOTER_FONT_SCALE;
  const isAtClassLimit = reason === 'classes' && activeClassCount >= limits.maxActiveClasses;
  const premiumHeadline = isAtClassLimit ? 'classLimit' : 'purchased';
  const headline = tier === 'premium' ? premiumHeadline : (reason ?? 'general');
  const values = { classCount: limits.maxActiveClasses, messageCount: limits.tutorMessagesPerDay };
  const closeSheet = (): void => void store.dispatch(upgradeSlice.actions.closeUpgradeSheet());

  function openScreen(path: string): void {
    closeSheet();
    router.navigate(path);
  }

  function renderFooter(): ReactNode {
    if (tier === 'free') return <PurchasePanel onClose={closeSheet} />;
    if (reason !== 'classes') return <Button label={t('common.continue')} onPress={closeSheet} />;
    if (!isAtClassLimit)
      return <Button label={t('upgrade.addClass')} onPress={() => openScreen('/class/new')} />;
    return (
      <>
        <Button
          label={t('upgrade.activeClasses.manage')}
          onPress={() => openScreen('/settings/active-classes')}
        />
        <TextButton label={t('common.notNow')} onPress={closeSheet} />
      </>
    );
  }

  return (
    <Sheet
      isVisible={reason !== null}
      mascot={headline === 'classLimit' ? 'reading' : 'celebrating'}
      title={t(`upgrade.headlines.${headline}.title`)}
      onClose={closeSheet}
      footer={isFooterFixed && renderFooter()}
    >
      <Typography color="textSecondary" isCentered>
        {t(`upgrade.headlines.${headline}.message`, values)}
      </Typography>
      {headline !== 'classLimit' && <PremiumBenefits reason={reason ?? 'general'} />}
      {!isFooterFixed && renderFooter()}
    </Sheet>
  );
}
