import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import LibraryBig from 'lucide-react-native/icons/library-big';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatDate } from '../../i18n/dateFormat';
import { useAccount } from '../../store/account';
import { useActiveClasses } from '../classes/useActiveClasses';
import { useGetCurrentTermQuery } from '../terms/terms.endpoints';

export function TermSettings(): ReactNode {
  const { t } = useTranslation();
  const maxClassCount = useAccount().limits.maxActiveClasses;
  const { data: term } = useGetCurrentTermQuery();
  const classCount = useActiveClasses().length;
  return (
    <ListGroup>
      {term && (
        <ListRow
          title={term.name}
          subtitle={`${formatDate(term.startDate, 'MMM d')} – ${formatDate(term.endDate, 'MMM d, yyyy')}`}
          leading={<IconTile icon={CalendarRange} />}
          hasChevron
          onPress={() => router.navigate('/settings/term')}
        />
      )}
      <ListRow
        title={t('upgrade.activeClasses.title')}
        subtitle={t('classes.usage', { classCount, maxClassCount })}
        leading={<IconTile icon={LibraryBig} />}
        hasChevron
        onPress={() => router.navigate('/settings/active-classes')}
      />
      <ListRow
        title={t('terms.startNew')}
        leading={<IconTile icon={CalendarPlus} />}
        hasChevron
        onPress={() => router.navigate('/settings/new-term')}
      />
    </ListGroup>
  );
}
