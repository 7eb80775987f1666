import { usePreventRemove } from 'expo-router/react-navigation';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SearchInput } from '../../../components/SearchInput';
import { Typography } from '../../../components/Typography';
import { MAX_MATCH_COUNT } from './textMarks.rules';
import type { TextSearch } from './useTextSearch';

export function SearchHeader({ search: { query, setQuery } }: { search: TextSearch }): ReactNode {
  const { t } = useTranslation();
  const closeSearch = (): void => setQuery(null);
  // Android's back button closes the search before the screen.
  usePreventRemove(true, closeSearch);

  const input = (
    <SearchInput label={t('materials.reader.search')} text={query ?? ''} onChange={setQuery} />
  );
  return <ScreenHeader center={input} closeIcon={X} onBack={closeSearch} />;
}

export function MatchNavigator({ search }: { search: TextSearch }): ReactNode {
  const { t } = useTranslation();
  const matchCount = search.matches.length;
  const total = matchCount === MAX_MATCH_COUNT ? `${matchCount}+` : matchCount;
  return (
    <View style={layout.row}>
      <Typography variant="label" color="textSecondary" aria-live="polite" style={layout.fill}>
        {matchCount === 0
          ? t('materials.reader.noMatches')
          : t('materials.reader.matchPosition', { number: search.matchIndex + 1, total })}
      </Typography>
      <IconButton
        icon={ChevronUp}
        label={t('materials.reader.previousMatch')}
        isDisabled={matchCount < 2}
        onPress={() => search.moveToMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('materials.reader.nextMatch')}
        isDisabled={matchCount < 2}
        onPress={() => search.moveToMatch(1)}
      />
    </View>
  );
}
