import { FlashList } from '@shopify/flash-list';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Screen, ScreenFooter } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollFrame } from '../../components/ScrollFrame';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../theme/tokens';
import { QuestionCard } from './QuestionCard';
import { canOverride, type AnsweredQuestion } from './quiz.rules';

const FILTERS = ['missed', 'all'] as const;

interface AnswerReviewProps {
  entries: AnsweredQuestion[];
  onOverride: (entry: AnsweredQuestion) => void;
  onClose: () => void;
}

export function AnswerReview({ entries, onOverride, onClose }: AnswerReviewProps): ReactNode {
  const { t } = useTranslation();
  // Fixed on opening, so that an overridden answer stays in the list.
  const [missedIds] = useState(
    () =>
      new Set(entries.filter(({ answer }) => !answer.isCorrect).map(({ question }) => question.id)),
  );
  const hasFilter = missedIds.size > 0 && missedIds.size < entries.length;
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(hasFilter ? 'missed' : 'all');
  usePreventRemove(true, onClose);

  return (
    <Screen header={<ScreenHeader title={t('quiz.results.review')} onBack={onClose} />}>
      {hasFilter && (
        <View style={styles.filter}>
          <SegmentedControl
            options={FILTERS}
            value={filter}
            getLabel={(name) => t(`quiz.results.filters.${name}`)}
            onChange={setFilter}
          />
        </View>
      )}
      <ScrollFrame key={filter}>
        {(scrollProps) => (
          <FlashList
            {...scrollProps}
            data={entries.filter(({ question }) => filter === 'all' || missedIds.has(question.id))}
            keyExtractor={({ question }) => question.id}
            renderItem={({ item: entry }) => (
              <QuestionCard
                {...entry}
                onOverride={canOverride(entry) ? () => onOverride(entry) : undefined}
              />
            )}
            contentContainerStyle={layout.screenPadding}
          />
        )}
      </ScrollFrame>
      <ScreenFooter>
        <Button label={t('quiz.results.back')} variant="secondary" onPress={onClose} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
});
