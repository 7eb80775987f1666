import AudioLines from 'lucide-react-native/icons/audio-lines';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { layout } from '../../../components/layout';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { createThemedStyles, useColors } from '../../../theme/theme';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { formatTimestamp } from '../formatLocation';
import { MarkedText } from './MarkedText';
import type { ReaderRow, TextBlock } from './readerRows.rules';
import { TableLineView } from './TableLineView';
import { markBoldTerms, type TextMark } from './textMarks.rules';

const HEADING_VARIANTS = ['title', 'heading'] as const;
const MAX_INDENT_DEPTH = 3;

interface TextBlockViewProps {
  block: TextBlock;
  offset: number;
  marks: TextMark[];
  selectable: boolean;
}

function TextBlockView({ block, ...markedTextProps }: TextBlockViewProps): ReactNode {
  const styles = useStyles();
  const textProps = { ...markedTextProps, text: block.text };
  if (block.type === 'heading') {
    const variant = HEADING_VARIANTS[block.level - 1] ?? 'bodyStrong';
    return <MarkedText {...textProps} role="heading" variant={variant} style={styles.heading} />;
  }

  const marks = [
    ...markBoldTerms(block.text, textProps.offset, block.boldTerms),
    ...textProps.marks,
  ];
  if (block.type === 'listItem') {
    const paddingLeft = Math.min(block.depth, MAX_INDENT_DEPTH) * SPACING.lg + SPACING.xs;
    return (
      <View style={[styles.listItem, { paddingLeft }]}>
        <Typography aria-hidden color="primaryText" style={styles.bodyText}>
          {block.depth === 0 ? '•' : '–'}
        </Typography>
        <MarkedText {...textProps} marks={marks} style={[styles.bodyText, layout.fill]} />
      </View>
    );
  }
  return (
    <View style={[styles.paragraph, block.isSpeakerNote && styles.speakerNote]}>
      <MarkedText
        {...textProps}
        marks={marks}
        color={block.isSpeakerNote ? 'textSecondary' : 'text'}
        style={styles.bodyText}
      />
    </View>
  );
}

interface ReaderRowViewProps {
  row: ReaderRow;
  marks: TextMark[];
  isPlaying: boolean;
  onPlay: (positionSec: number) => void;
}

export function ReaderRowView({ row, marks, isPlaying, onPlay }: ReaderRowViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { content, start } = row;
  const { location } = content;
  const body =
    content.type === 'tableLine' ? (
      <TableLineView line={content} offset={start} marks={marks} />
    ) : (
      // On Android, selectable text would take the taps of a transcript line.
      <TextBlockView
        block={content}
        offset={start}
        marks={marks}
        selectable={location?.kind !== 'time'}
      />
    );
  if (!location) return body;

  if (location.kind === 'time') {
    const time = formatTimestamp(location.value);
    return (
      <Tappable
        label={'text' in content ? `${time}, ${content.text}` : time}
        accessibilityHint={t('materials.player.playHint')}
        onPress={() => onPlay(location.value)}
        style={[styles.transcriptLine, isPlaying && styles.playingLine]}
      >
        <Badge
          tone="primary"
          icon={isPlaying ? AudioLines : Play}
          color={isPlaying ? colors.primary : undefined}
          label={time}
          style={styles.time}
        />
        {body}
      </Tappable>
    );
  }
  return (
    <>
      {row.startsLocation && (
        <View style={[layout.row, styles.divider]}>
          <Badge label={t(`materials.reader.${location.kind}`, { value: location.value })} />
          <View style={styles.rule} />
        </View>
      )}
      {row.startsSpeakerNotes && (
        <View style={[styles.speakerNote, styles.speakerNotesTitle]}>
          <Typography variant="captionStrong" color="primaryText">
            {t('materials.reader.speakerNotes')}
          </Typography>
        </View>
      )}
      {body}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  bodyText: { lineHeight: 25 },
  paragraph: { paddingVertical: 6 },
  listItem: { flexDirection: 'row', gap: SPACING.sm, paddingVertical: 3 },
  speakerNote: { paddingLeft: SPACING.md, borderLeftWidth: 3, borderColor: colors.border },
  speakerNotesTitle: { marginTop: SPACING.md },
  divider: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  transcriptLine: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  playingLine: { borderColor: colors.primary },
  time: { alignSelf: 'flex-start' },
}));
