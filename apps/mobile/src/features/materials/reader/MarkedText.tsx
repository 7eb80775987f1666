import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';
import { Typography } from '../../../components/Typography';
import { createThemedStyles } from '../../../theme/theme';
import { LIGHT_COLORS, TEXT_STYLES } from '../../../theme/tokens';
import { splitIntoSpans, type TextMark } from './textMarks.rules';

interface MarkedTextProps extends ComponentProps<typeof Typography> {
  text: string;
  /** The offset of `text` in the document. */
  offset: number;
  marks: TextMark[];
}

export function MarkedText({
  text,
  offset,
  marks,
  ...typographyProps
}: MarkedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Typography {...typographyProps}>
      {splitIntoSpans(text, offset, marks).map((span, index) => (
        <Text key={index} style={span.styles.map((name) => styles[name])}>
          {span.text}
        </Text>
      ))}
    </Typography>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bold: { fontFamily: TEXT_STYLES.bodyStrong.fontFamily },
  match: { backgroundColor: colors.warningSoft, color: colors.warningText },
  currentMatch: { backgroundColor: colors.warning, color: LIGHT_COLORS.text },
}));
