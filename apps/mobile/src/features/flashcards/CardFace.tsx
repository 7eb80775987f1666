import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import type { ClassRecord } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getClassLabel } from '../classes/classes.rules';
import { CitationChip } from '../materials/CitationChip';
import { PromptText } from '../studySets/PromptText';
import { getTopicHint } from '../studySets/studySets.rules';
import type { StudyCard } from './round.rules';

export type EditorMode = 'add' | 'edit';

interface CardFaceProps {
  side: 'front' | 'back';
  card: StudyCard;
  classRecord: ClassRecord | undefined;
  /** False while the face is turned away, which removes its controls from the focus order. */
  isInteractive: boolean;
  onFlip: () => void;
  onOpenEditor: (mode: EditorMode) => void;
}

const EditorButtons = memo(function EditorButtons({
  onOpenEditor,
}: Pick<CardFaceProps, 'onOpenEditor'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon={Plus}
        variant="plain"
        label={t('flashcards.editor.add')}
        onPress={() => onOpenEditor('add')}
      />
      <IconButton
        icon={Pencil}
        variant="plain"
        label={t('flashcards.editor.edit')}
        onPress={() => onOpenEditor('edit')}
      />
    </>
  );
});

export function CardFace({
  side,
  card,
  classRecord,
  isInteractive,
  onFlip,
  onOpenEditor,
}: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const topicName = side === 'front' ? getTopicHint(card.topicName, card.back) : card.topicName;
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => scrollView.current?.scrollTo({ y: 0, animated: false }), [card.id]);

  return (
    <>
      <View style={styles.header}>
        <View style={styles.topic}>
          {topicName ? <Badge label={topicName} tone="primary" /> : null}
        </View>
        <View style={[styles.buttons, !isInteractive && styles.hidden]}>
          <EditorButtons onOpenEditor={onOpenEditor} />
        </View>
      </View>
      <ScrollView
        ref={scrollView}
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable
          role="button"
          aria-label={joinDetails(card.front, side === 'back' && card.back)}
          accessibilityHint={t('flashcards.flipHint')}
          disabled={!isInteractive}
          onPress={onFlip}
          style={styles.body}
        >
          {side === 'back' && (
            <>
              <Typography color="textSecondary" isCentered numberOfLines={4}>
                {card.front}
              </Typography>
              <View style={styles.divider} />
            </>
          )}
          <PromptText text={card[side]} isCentered />
        </Pressable>
      </ScrollView>
      <View style={[layout.center, styles.footer]}>
        {side === 'front' && classRecord && (
          <Badge label={getClassLabel(classRecord)} color={classRecord.color} />
        )}
        {side === 'back' && isInteractive && card.citation && (
          <CitationChip citation={card.citation} tone="neutral" />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: SPACING.md,
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
  },
  topic: { flex: 1, alignItems: 'flex-start' },
  buttons: { flexDirection: 'row' },
  hidden: { display: 'none' },
  scrollContent: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
  divider: {
    alignSelf: 'center',
    width: 44,
    height: 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  footer: {
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.screen,
  },
}));
