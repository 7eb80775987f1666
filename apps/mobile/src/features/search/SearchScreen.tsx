import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchInput } from '../../components/SearchInput';
import { useGetClassQuery } from '../classes/classes.endpoints';
import { SearchResults } from './SearchResults';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 2;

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

  const label = t('search.label', { name: classQuery.data.name });
  return (
    <Screen
      header={
        <ScreenHeader center={<SearchInput label={label} text={text} onChange={setText} />} />
      }
    >
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {debouncedText.length >= MIN_QUERY_LENGTH ? (
          <SearchResults classRecord={classQuery.data} text={debouncedText} />
        ) : (
          <ScrollView
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={layout.listContent}
          >
            <EmptyState
              isInline
              pose="reading"
              title={t('search.prompt.title')}
              message={t('search.prompt.message')}
            />
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}
