import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS } from '../../theme/tokens';

interface SourceLineProps {
  /** Null renders nothing. */
  text: string | null;
  maxLineCount?: number;
}

export function SourceLine({ text, maxLineCount }: SourceLineProps): ReactNode {
  const styles = useStyles();
  if (!text) return null;

  return (
    <View style={styles.quote}>
      <Typography variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
        {text}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quote: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceMuted,
  },
}));
