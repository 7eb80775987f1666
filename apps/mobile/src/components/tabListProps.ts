import { Platform, type ViewProps } from 'react-native';

/** For the parent of views with the role "tab". VoiceOver calls them tabs only inside a "tabbar". */
export const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };
