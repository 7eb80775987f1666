import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { useTabIndex } from '../../components/Inert';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useListClassesQuery } from '../classes/classes.endpoints';
import { getClassLabel } from '../classes/classes.rules';
import { CitationChip } from '../materials/CitationChip';
import { PromptText } from '../studySets/PromptText';
import { getTopicHint } from '../studySets/studySets.rules';
import type { StudyCard } from './round.rules';

export type EditorMode = 'add' | 'edit';

export interface CardActions {
  onFlip: () => void;
  onOpenEditor: (mode: EditorMode) => void;
}

interface CardFaceProps extends CardActions {
  side: 'front' | 'back';
  card: StudyCard;
}

function ClassBadge({ classId }: { classId: string }): ReactNode {
  const classRecord = useListClassesQuery().data?.find(({ id }) => id === classId);
  return classRecord && <Badge label={getClassLabel(classRecord)} color={classRecord.color} />;
}

export const CardFace = memo(function CardFace({
  side,
  card,
  onFlip,
  onOpenEditor,
}: CardFaceProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const tabIndex = useTabIndex();
  const topicName = side === 'front' ? getTopicHint(card.topicName, card.back) : card.topicName;
  return (
    <>
      <View style={styles.header}>
        <View style={styles.topic}>
          {topicName ? <Badge label={topicName} tone="primary" /> : null}
        </View>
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
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable
          role="button"
          aria-label={joinDetails(card.front, side === 'back' && card.back)}
          accessibilityHint={t('flashcards.flipHint')}
          tabIndex={tabIndex}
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
        {side === 'front' && <ClassBadge classId={card.classId} />}
        {side === 'back' && card.citation && (
          <CitationChip citation={card.citation} tone="neutral" />
        )}
      </View>
    </>
  );
});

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
