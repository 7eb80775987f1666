import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonPair } from '../../components/ButtonPair';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { QueryFallback } from '../../components/QueryFallback';
import { RowList } from '../../components/RowList';
import { ScreenFooter } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { joinDetails } from '../../i18n/joinDetails';
import { describeStudySet } from '../studySets/describeStudySet';
import { StudySetCover, type StudySetViewProps } from '../studySets/StudySetCover';
import { useFocusedQueryOptions } from '../studySets/useFocusedQueryOptions';
import { CardEditor, type CardEditorTarget } from './CardEditor';
import { CardRow } from './CardRow';
import { openFlashcards } from './flashcardRoutes';
import { useListSetCardsQuery } from './flashcards.endpoints';

export function FlashcardSetView({ studySet }: StudySetViewProps): ReactNode {
  const { t } = useTranslation();
  const { id: studySetId, classId, title, cardCount, dueCount, newCount } = studySet;
  const { isActive } = studySet.classRecord;
  const [editorTarget, setEditorTarget] = useState<CardEditorTarget | null>(null);
  const query = useListSetCardsQuery(studySetId, useFocusedQueryOptions());
  if (!query.data) return <QueryFallback query={query} />;

  const topicName = query.data.at(-1)?.topicName ?? title;
  const addCard = (): void => setEditorTarget({ classId, studySetId, topicName });

  function renderActions(): ReactNode {
    if (cardCount === 0)
      return <Button label={t('flashcards.list.addFirst')} icon={Plus} onPress={addCard} />;
    const practiceAction = {
      label: t('flashcards.list.practiceAll'),
      onPress: () => openFlashcards({ studySetId, isPractice: true }),
    };
    if (dueCount + newCount === 0) return <Button {...practiceAction} />;
    const studyAction = {
      label: t('flashcards.list.study'),
      icon: Play,
      onPress: () => openFlashcards({ studySetId }),
    };
    return <ButtonPair secondary={practiceAction} primary={studyAction} />;
  }

  const details = joinDetails(
    describeStudySet(studySet),
    dueCount > 0 && t('studySets.dueCount', { count: dueCount }),
    newCount > 0 && t('studySets.newCount', { count: newCount }),
  );
  const header = (
    <View style={layout.tightStack}>
      <StudySetCover studySet={studySet} details={details} />
      {cardCount > 0 && (
        <SectionHeader
          title={t('flashcards.list.title')}
          action={isActive ? { label: t('flashcards.editor.add'), onPress: addCard } : undefined}
        />
      )}
    </View>
  );
  return (
    <>
      <RowList
        rows={query.data}
        renderRow={(card) => (
          <CardRow
            card={card}
            showsSchedule={newCount < cardCount}
            onEdit={isActive ? () => setEditorTarget(card) : undefined}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.emptyState}>
            <EmptyState
              title={t('flashcards.list.emptyTitle')}
              message={t('flashcards.list.emptyMessage')}
            />
          </View>
        }
      />
      {isActive && <ScreenFooter>{renderActions()}</ScreenFooter>}
      <CardEditor target={editorTarget} onClose={() => setEditorTarget(null)} />
    </>
  );
}

const styles = StyleSheet.create({ emptyState: { paddingTop: '15%' } });
