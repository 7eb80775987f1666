import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/ScreenHeader';
import { formatDate } from '../../i18n/dateFormat';
import { getLocalDateTime } from '../../lib/time';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import { formatGreeting } from './greeting';

/** Below this width, the greeting leaves no room for a second button. */
const MIN_TWO_BUTTON_WIDTH = 360;

export function HomeHeader({ canAddItem }: { canAddItem: boolean }): ReactNode {
  const { t } = useTranslation();
  const { now, timeZone } = useClock();
  const { displayName } = useAccount();
  const { width } = useWindowDimensions();
  const { date, time } = getLocalDateTime(now, timeZone);

  return (
    <TabHeader
      overline={formatDate(date, 'EEEE, MMMM d')}
      title={formatGreeting(time, displayName)}
    >
      <IconButton
        icon={Settings}
        label={t('home.settings')}
        onPress={() => router.navigate('/settings')}
      />
      {canAddItem && width >= MIN_TWO_BUTTON_WIDTH && (
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('items.add')}
          onPress={() => router.navigate('/item/new')}
        />
      )}
    </TabHeader>
  );
}
