import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Link from 'lucide-react-native/icons/link';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { useShowToast } from '../../components/ToastProvider';
import { useClock } from '../../store/ClockContext';
import { useSession } from '../../store/SessionContext';
import { getCalendarErrorMessage, isLastingFailure } from './calendarError';
import { removeCalendarLink } from './calendarLinks';
import type { CalendarLink } from './courseCalendar.endpoints';
import { checkCalendarLink } from './importCalendar';

export function CalendarLinkRow({ link }: { link: CalendarLink }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { formatInstant } = useClock();
  const showToast = useShowToast();
  const askConfirmation = useAskConfirmation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const { id, name, changeCount, checkedAt, errorCode } = link;

  async function checkLink(): Promise<void> {
    setIsChecking(true);
    try {
      if ((await checkCalendarLink(session, id)) > 0)
        router.navigate(`/course-calendar/${id}?scope=changes`);
      else showToast({ message: t('courseCalendar.noChanges') });
    } catch (error) {
      // The row shows a lasting failure.
      if (!isLastingFailure(error)) showToast({ message: getCalendarErrorMessage(error) });
    }
    setIsChecking(false);
  }

  async function removeLink(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('courseCalendar.remove.title'),
      message: t('courseCalendar.remove.message'),
      confirmLabel: t('courseCalendar.remove.action'),
      isDestructive: true,
    });
    if (isConfirmed) await removeCalendarLink(session, id);
  }

  const status = errorCode
    ? t(`courseCalendar.errors.${errorCode}`)
    : t('courseCalendar.checked', { time: formatInstant(checkedAt) });
  return (
    <>
      <ListRow
        title={name}
        subtitle={isChecking ? t('courseCalendar.checking') : status}
        leading={<IconTile icon={Link} tone={errorCode ? 'danger' : 'primary'} />}
        trailing={
          changeCount > 0 && (
            <Badge tone="primary" label={t('courseCalendar.changes', { count: changeCount })} />
          )
        }
        hasChevron={changeCount === 0}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        isVisible={isMenuVisible}
        title={name}
        onClose={() => setIsMenuVisible(false)}
        options={[
          {
            title: t('courseCalendar.reviewAll'),
            leading: <IconTile icon={CalendarCheck} />,
            onSelect: () => router.navigate(`/course-calendar/${id}`),
          },
          {
            title: t('courseCalendar.checkNow'),
            leading: <IconTile icon={RotateCw} />,
            onSelect: checkLink,
          },
          {
            title: t('courseCalendar.remove.action'),
            titleColor: 'dangerText',
            leading: <IconTile icon={Trash} tone="danger" />,
            onSelect: removeLink,
          },
        ]}
      />
    </>
  );
}
