import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';

interface PlayerHeaderProps extends PropsWithChildren {
  label: string;
  /** The zero-based index of the current card or question. */
  index: number;
  totalCount: number;
}

export function PlayerHeader({ label, index, totalCount, children }: PlayerHeaderProps): ReactNode {
  return (
    <ScreenHeader
      closeIcon={X}
      center={<ProgressBar label={label} value={(index + 1) / totalCount} />}
    >
      <Typography variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.counter}>
        {`${index + 1} / ${totalCount}`}
      </Typography>
      {children}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({ counter: { fontVariant: ['tabular-nums'] } });
