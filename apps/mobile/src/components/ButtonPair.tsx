import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';

const MIN_BUTTON_WIDTH = 120;

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons of equal width, side by side. Large system text stacks them. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const style = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale, flexShrink: 1 };
  return (
    <View style={styles.pair}>
      <Button variant="secondary" {...secondary} style={style} />
      <Button {...primary} style={style} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
});
