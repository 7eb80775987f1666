import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useIsCompactScreen } from '../../components/useIsCompactScreen';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import type { MaterialAvailability } from './tutor.endpoints';

const POSE_BY_AVAILABILITY = {
  ready: 'reading',
  processing: 'thinking',
  missing: 'sleeping',
} as const;

interface EmptyConversationProps {
  availability: MaterialAvailability;
  starters: string[];
  onAsk: (question: string) => void;
  /** Omitted for a read-only class. */
  onAddMaterial?: () => void;
}

export function EmptyConversation({
  availability,
  starters,
  onAsk,
  onAddMaterial,
}: EmptyConversationProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const starterCount = useIsCompactScreen() ? 2 : 4;
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View>
        <EmptyState
          isInline
          pose={POSE_BY_AVAILABILITY[availability]}
          title={t(`tutor.empty.${availability}.title`)}
          message={t(`tutor.empty.${availability}.message`)}
          action={
            availability === 'missing' && onAddMaterial
              ? { label: t('materials.add'), icon: Plus, onPress: onAddMaterial }
              : undefined
          }
        />
      </View>
      <ListGroup>
        {starters.slice(0, starterCount).map((starter) => (
          <ListRow
            key={starter}
            title={starter}
            trailing={<ArrowUpRight size={20} color={colors.primaryText} />}
            onPress={() => onAsk(starter)}
          />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
