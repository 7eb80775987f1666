import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import type { Term } from '../../db/records';
import { useAccount } from '../../store/account';
import { useActiveClasses } from '../classes/useActiveClasses';
import { formatTermDates } from '../terms/formatTermDates';
import { useListTermsQuery } from '../terms/terms.endpoints';

function openTerm({ id }: Term): void {
  router.navigate(`/settings/term/${id}`);
}

function EarlierTermsRow({ terms }: { terms: Term[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        title={t('terms.earlier')}
        leading={<IconTile icon={CalendarClock} />}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('terms.earlier')}
        options={terms.map((term) => ({
          title: term.name,
          subtitle: formatTermDates(term),
          onSelect: () => openTerm(term),
        }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function TermSettings(): ReactNode {
  const { t } = useTranslation();
  const maxClassCount = useAccount().limits.maxActiveClasses;
  const { data: [currentTerm, ...earlierTerms] = [] } = useListTermsQuery();
  const classCount = useActiveClasses().length;
  return (
    <ListGroup>
      {currentTerm && (
        <ListRow
          title={currentTerm.name}
          subtitle={formatTermDates(currentTerm)}
          leading={<IconTile icon={CalendarRange} />}
          hasChevron
          onPress={() => openTerm(currentTerm)}
        />
      )}
      {earlierTerms.length > 0 && <EarlierTermsRow terms={earlierTerms} />}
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
