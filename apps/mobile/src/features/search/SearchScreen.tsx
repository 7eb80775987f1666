import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSearchPassagesQuery, type SearchResult } from '../../api/generatedApi';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { InputField } from '../../components/InputField';
import { layout } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryFallback, QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useIsOnline } from '../../store/SessionContext';
import { SPACING } from '../../theme/tokens';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { formatLocation } from '../materials/formatLocation';
import { useGetMaterialEntryQuery } from '../materials/materials.endpoints';
import { openCitation } from '../materials/openCitation';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;
const MAX_QUERY_LENGTH = 200;
const WORD = /([\p{L}\d]{3,})/gu;

function SearchResultRow({
  result: { heading, citation },
  searchText,
}: {
  result: SearchResult;
  searchText: string;
}): ReactNode {
  const fileName = useGetMaterialEntryQuery(citation.materialId).currentData?.fileName ?? '';
  const searchWords = searchText.toLowerCase().match(WORD) ?? [];
  const title = heading ?? fileName;
  const subtitle = joinDetails(heading && fileName, formatLocation(citation.location));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinDetails(title, subtitle, citation.snippet)}
      hasChevron
      onPress={() => openCitation(citation)}
    >
      <Typography numberOfLines={4}>
        {citation.snippet.split(WORD).map((part, index) =>
          searchWords.some((word) => part.toLowerCase().startsWith(word)) ? (
            <Typography key={index} variant="bodyStrong" color="primaryText">
              {part}
            </Typography>
          ) : (
            part
          ),
        )}
      </Typography>
    </ListRow>
  );
}

function SearchResults({ classId, text }: { classId: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const isSearching = useIsOnline() && text.length >= MIN_QUERY_LENGTH;
  const query = useSearchPassagesQuery(isSearching ? { classId, text } : skipToken);
  const results = isSearching ? query.data?.results : [];
  if (!results || query.error) return <QueryFallback query={query} />;
  if (results.length > 0) {
    return (
      <RowList
        rows={results.map((result) => ({ ...result, id: result.citation.passageId }))}
        renderRow={(result) => <SearchResultRow result={result} searchText={text} />}
      />
    );
  }

  const state = isSearching ? 'noResults' : 'prompt';
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout.listContent}>
      <EmptyState
        isInline
        pose={isSearching ? 'thinking' : 'reading'}
        title={t(`search.${state}.title`)}
        message={t(`search.${state}.message`)}
      />
    </ScrollView>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { classId } = useLocalSearchParams<{ classId: string }>();
  const classQuery = useGetClassQuery(classId);
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  if (!classQuery.data) return <QueryFallbackScreen query={classQuery} />;

  return (
    <Screen header={<ScreenHeader title={t('search.title')} />}>
      <View style={styles.form}>
        <InputField
          label={t('search.label', { name: classQuery.data.name })}
          placeholder={t('search.placeholder')}
          icon={Search}
          value={text}
          onChangeText={setText}
          maxLength={MAX_QUERY_LENGTH}
          inputMode="search"
          autoCapitalize="none"
          autoFocus
        />
        <OfflineBanner message={t('search.offline')} />
      </View>
      <SearchResults classId={classId} text={debouncedText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
});
