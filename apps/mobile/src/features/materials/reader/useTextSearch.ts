import { useDeferredValue, useMemo, useState } from 'react';
import type { TextRange } from './readerRows.rules';
import { findMatches, foldText } from './textMarks.rules';

export interface TextSearch {
  /** Null while the search is closed. */
  query: string | null;
  matches: TextRange[];
  matchIndex: number;
  setQuery: (query: string | null) => void;
  moveToMatch: (direction: 1 | -1) => void;
}

export function useTextSearch(text: string): TextSearch {
  const [{ query, matchIndex }, setState] = useState({
    query: null as string | null,
    matchIndex: 0,
  });
  const deferredQuery = useDeferredValue(query);
  const isOpen = deferredQuery !== null;
  const foldedText = useMemo(() => (isOpen ? foldText(text) : ''), [isOpen, text]);
  const matches = useMemo(
    () => findMatches(foldedText, deferredQuery ?? ''),
    [foldedText, deferredQuery],
  );
  return {
    query,
    matches,
    matchIndex,
    setQuery: (newQuery) => setState({ query: newQuery, matchIndex: 0 }),
    moveToMatch(direction) {
      if (matches.length > 0)
        setState({ query, matchIndex: (matchIndex + direction + matches.length) % matches.length });
    },
  };
}
