import { memo, useState, type ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';
import { Typography } from '../../components/Typography';
import { createThemedStyles, useAppearance } from '../../theme/theme';
import { RADIUS, TEXT_STYLES } from '../../theme/tokens';

/** Shows links and images as their text: an answer can repeat any URL that a material contains. */
class TextOnlyRenderer extends Renderer {
  override link(children: string | ReactNode[], _href: string, styles?: TextStyle): ReactNode {
    return this.text(children, styles);
  }

  override image(_uri: string, alt?: string): ReactNode {
    return <Typography key={this.getKey()}>{alt}</Typography>;
  }

  override linkImage(_href: string, uri: string, alt?: string): ReactNode {
    return this.image(uri, alt);
  }
}

export const AnswerText = memo(function AnswerText({ markdown }: { markdown: string }): ReactNode {
  const [renderer] = useState(() => new TextOnlyRenderer());
  return useMarkdown(markdown, {
    renderer,
    styles: useStyles(),
    colorScheme: useAppearance().colorScheme,
  });
});

const useStyles = createThemedStyles((colors) => {
  // Each weight is its own font family, so the library's fontWeight and fontStyle are reset.
  const text = {
    ...TEXT_STYLES.body,
    color: colors.text,
    fontWeight: 'normal',
    fontStyle: 'normal',
  } as const;
  const strong = { ...text, fontFamily: TEXT_STYLES.bodyStrong.fontFamily };
  const heading = { ...strong, marginVertical: 2, paddingBottom: 0, borderBottomWidth: 0 };
  return {
    text,
    li: text,
    link: text,
    strong,
    em: { ...text, fontFamily: TEXT_STYLES.caption.fontFamily },
    h1: heading,
    h2: heading,
    h3: heading,
    h4: heading,
    paragraph: { paddingVertical: 2 },
    codespan: { ...text, backgroundColor: colors.surfaceMuted },
    code: { borderRadius: RADIUS.sm, backgroundColor: colors.surfaceMuted },
  };
});
