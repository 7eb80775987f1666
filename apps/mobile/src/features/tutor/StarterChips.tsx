import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { layout } from '../../components/layout';
import { SPACING } from '../../theme/tokens';

interface StarterChipsProps {
  starters: string[];
  isDisabled: boolean;
  onSelect: (question: string) => void;
}

export function StarterChips({ starters, isDisabled, onSelect }: StarterChipsProps): ReactNode {
  if (starters.length === 0) return null;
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
