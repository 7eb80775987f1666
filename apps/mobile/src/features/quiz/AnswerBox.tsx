import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useColors } from '../../theme/theme';
import { RADIUS, TONES, type Tone } from '../../theme/tokens';

interface AnswerBoxProps {
  label: string;
  text: string;
  tone: Tone;
}

export function AnswerBox({ label, text, tone }: AnswerBoxProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={[styles.box, { backgroundColor: colors[TONES[tone].fill] }]}>
      <Typography variant="caption" color={TONES[tone].text}>
        {label}
      </Typography>
      <Typography variant="bodyStrong" color={TONES[tone].text}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.md },
});
