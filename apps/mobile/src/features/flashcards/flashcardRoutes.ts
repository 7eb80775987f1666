import { router, useLocalSearchParams, type Href } from 'expo-router';
import { parseScope, serializeScope } from '../studySets/studyScope';
import type { CardScope } from './flashcards.endpoints';

export function getFlashcardsHref({ dueAfter, isPractice, ...scope }: CardScope): Href {
  return {
    pathname: '/flashcards',
    params: { ...serializeScope(scope), dueAfter, isPractice: isPractice?.toString() },
  };
}

export function openFlashcards(scope: CardScope): void {
  router.navigate(getFlashcardsHref(scope));
}

export function useCardScope(): CardScope {
  const params = useLocalSearchParams<Partial<Record<keyof CardScope, string>>>();
  return {
    ...parseScope(params),
    dueAfter: params.dueAfter,
    isPractice: params.isPractice === 'true',
  };
}
