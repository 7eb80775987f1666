import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on small phones, where illustrations shrink to leave room for the content. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
