import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layout';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { useColors } from '../../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';

/** A question that shows its answer when it is pressed. */
export function SelfCheckRow({
  question,
  answer,
}: {
  question: string;
  answer: string;
}): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [question]);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <Tappable
      label={isExpanded ? `${question} ${answer}` : question}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={[styles.row, { backgroundColor: colors.primarySoft }]}
    >
      <View style={layout.row}>
        <Typography variant="bodyStrong" color="primaryText" style={layout.fill}>
          {question}
        </Typography>
        <Chevron size={20} color={colors.primaryText} />
      </View>
      {isExpanded && <Typography>{answer}</Typography>}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
  },
});
