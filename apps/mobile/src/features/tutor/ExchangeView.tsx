import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/apiError';
import { MascotBubble } from '../../components/MascotBubble';
import { TextButton, type Action } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { createThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { CitationChips } from '../materials/CitationChips';
import { AnswerText } from './AnswerText';
import type { Exchange } from './exchanges.rules';

const MASCOT_SIZE = 38;

interface ExchangeViewProps {
  exchange: Exchange;
  /** Shown under the answer, or under the error of a failed exchange. */
  actions: Action[];
}

export function ExchangeView({
  exchange: { question, answer, status, errorCode },
  actions,
}: ExchangeViewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const actionButtons = actions.length > 0 && (
    <View style={styles.actions}>
      {actions.map((action) => (
        <TextButton key={action.label} {...action} />
      ))}
    </View>
  );
  return (
    <View style={styles.exchange}>
      <View style={styles.question}>
        <Typography color="onPrimary" selectable>
          {question}
        </Typography>
      </View>
      {status === 'failed' ? (
        <View role="alert" style={styles.failure}>
          <Typography variant="caption" color="dangerText" style={styles.failureText}>
            {t('tutor.notSent', { reason: getErrorMessage({ code: errorCode }) })}
          </Typography>
          {actionButtons}
        </View>
      ) : (
        <MascotBubble pose={status === 'pending' ? 'thinking' : 'avatar'} mascotSize={MASCOT_SIZE}>
          {answer.text === '' ? (
            <Typography color="textSecondary">{t('tutor.thinking')}</Typography>
          ) : (
            <AnswerText markdown={answer.text} />
          )}
          <CitationChips citations={answer.citations} />
          {actionButtons}
        </MascotBubble>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  exchange: { gap: SPACING.md, paddingVertical: 6 },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  failure: { alignItems: 'flex-end', marginTop: -SPACING.xs },
  failureText: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: SPACING.lg, marginTop: -6, marginBottom: -SPACING.sm },
}));
