import { useIsFocused } from 'expo-router';

/** Pauses a screen's query behind a player, where each answer would run it again. It keeps its `data`. */
export function useFocusedQueryOptions(): { skip: boolean } {
  return { skip: !useIsFocused() };
}
