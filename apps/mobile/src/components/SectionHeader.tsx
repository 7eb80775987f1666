import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme/tokens';
import { layout } from './layout';
import { TextButton, type Action } from './TextButton';
import { Typography } from './Typography';

/** Its height includes the spacing to the content, so put both in a View without a gap. */
export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <View style={[layout.rowBetween, styles.header]}>
      <Typography variant="heading" role="heading" style={layout.shrink}>
        {title}
      </Typography>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: TOUCH_TARGET_SIZE } });
