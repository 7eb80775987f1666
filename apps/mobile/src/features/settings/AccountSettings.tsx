import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../store/account';
import { getTimeZoneCity } from '../terms/timeZones.rules';
import { TimeZoneSheet } from '../terms/TimeZoneSheet';
import { NameForm } from './NameForm';
import { PasswordForm } from './PasswordForm';
import { useConfirmSignOut } from './useConfirmSignOut';
import { useSaveTimeZone } from './useSaveTimeZone';

export function AccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { displayName, hasPassword, timeZone } = useAccount();
  const saveTimeZone = useSaveTimeZone();
  const confirmSignOut = useConfirmSignOut();
  const [visibleSheet, setVisibleSheet] = useState<'name' | 'password' | 'timeZone' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('settings.name.title')}
          subtitle={displayName || t('settings.name.empty')}
          leading={<IconTile icon={UserRound} />}
          hasChevron
          onPress={() => setVisibleSheet('name')}
        />
        <ListRow
          title={t('settings.password.title')}
          subtitle={t(hasPassword ? 'settings.password.isSet' : 'settings.password.isNotSet')}
          leading={<IconTile icon={KeyRound} />}
          hasChevron
          onPress={() => setVisibleSheet('password')}
        />
        <ListRow
          title={t('terms.timeZone.label')}
          subtitle={getTimeZoneCity(timeZone)}
          leading={<IconTile icon={Globe} />}
          hasChevron
          onPress={() => setVisibleSheet('timeZone')}
        />
        <ListRow
          title={t('settings.signOut.action')}
          leading={<IconTile icon={LogOut} tone="neutral" />}
          onPress={confirmSignOut}
        />
      </ListGroup>
      <Sheet
        isVisible={visibleSheet === 'name'}
        title={t('settings.name.title')}
        onClose={closeSheet}
      >
        <NameForm onSaved={closeSheet} />
      </Sheet>
      <Sheet
        isVisible={visibleSheet === 'password'}
        title={t('settings.password.title')}
        onClose={closeSheet}
      >
        <PasswordForm onSaved={closeSheet} />
      </Sheet>
      <TimeZoneSheet
        isVisible={visibleSheet === 'timeZone'}
        value={timeZone}
        onSelect={saveTimeZone}
        onClose={closeSheet}
      />
    </>
  );
}
