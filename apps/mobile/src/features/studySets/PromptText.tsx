import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components/Typography';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';

const MAX_TERM_LENGTH = 18;
const MAX_LARGE_LENGTH = 130;
const MAX_MEDIUM_LENGTH = 320;

/** The main text of a card or a question. Longer text is smaller, and a paragraph is never centered. */
export function PromptText({
  text,
  isCentered,
}: {
  text: string;
  isCentered?: boolean;
}): ReactNode {
  const isLarge = !useIsCompactScreen() && text.length <= MAX_LARGE_LENGTH;
  if (isLarge && isCentered && text.length <= MAX_TERM_LENGTH) {
    return (
      <Typography variant="display" isCentered>
        {text}
      </Typography>
    );
  }
  if (text.length > MAX_MEDIUM_LENGTH) return <Typography>{text}</Typography>;
  return (
    <Typography
      variant="bodyStrong"
      isCentered={isCentered}
      style={isLarge ? styles.large : styles.medium}
    >
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({
  large: { fontSize: 23, lineHeight: 31 },
  medium: { fontSize: 19, lineHeight: 26 },
});
