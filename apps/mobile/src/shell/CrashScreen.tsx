import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { layout } from '../components/layout';
import { i18n } from '../i18n/i18n';
import { useColors } from '../theme/theme';

/** Needs no provider, because it also shows when the app fails to start. */
export function CrashScreen(): ReactNode {
  const colors = useColors();
  return (
    <View style={[layout.fill, layout.screenPadding, { backgroundColor: colors.background }]}>
      <EmptyState
        pose="worried"
        title={i18n.t('shell.crash.title')}
        message={i18n.t('shell.crash.message')}
        action={{ label: i18n.t('shell.crash.restart'), onPress: reloadAppAsync }}
      />
    </View>
  );
}
