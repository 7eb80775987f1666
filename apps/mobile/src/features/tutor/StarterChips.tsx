import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGetTutorStartersQuery } from '../../api/generatedApi';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { SPACING } from '../../theme/tokens';

interface StarterChipsProps {
  classId: string | null;
  askedQuestions: string[];
  /** Leaves the room above the keyboard to the chat, and keeps the fetched starters. */
  isHidden: boolean;
  isDisabled: boolean;
  onSelect: (question: string) => void;
}

export function StarterChips({
  classId,
  askedQuestions,
  isHidden,
  isDisabled,
  onSelect,
}: StarterChipsProps): ReactNode {
  const { currentData } = useGetTutorStartersQuery(
    { classId: classId ?? undefined },
    { skip: !useIsFocused() },
  );
  const starters =
    currentData?.starters.filter((starter) => !askedQuestions.includes(starter)) ?? [];
  if (isHidden || starters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[layout.row, layout.screenPadding]}
    >
      {starters.map((starter) => (
        <Chip
          key={starter}
          label={starter}
          isDisabled={isDisabled}
          onPress={() => onSelect(starter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { marginHorizontal: -SPACING.screen } });
