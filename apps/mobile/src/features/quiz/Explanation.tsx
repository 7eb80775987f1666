import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import type { Question } from '../../db/records';
import { CitationChip } from '../materials/CitationChip';

interface ExplanationProps {
  question: Question;
  /** Shows "I was right". */
  onOverride?: () => void;
}

export function Explanation({
  question: { explanation, citation },
  onOverride,
}: ExplanationProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.tightStack}>
      <Typography>{explanation}</Typography>
      <View style={layout.rowBetween}>
        {citation && <CitationChip citation={citation} tone="neutral" />}
        {onOverride && <TextButton label={t('quiz.override')} onPress={onOverride} />}
      </View>
    </View>
  );
}
