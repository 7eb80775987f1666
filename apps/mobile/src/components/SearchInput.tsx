import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { useFieldStyles } from './Field';
import { useTextInputColors } from './useTextInputColors';

const MAX_QUERY_LENGTH = 200;

interface SearchInputProps {
  label: string;
  text: string;
  onChange: (text: string) => void;
}

/** A focused search field for the center of a ScreenHeader. */
export function SearchInput({ label, text, onChange }: SearchInputProps): ReactNode {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputColors = useTextInputColors();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      {...inputColors}
      value={text}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.5}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={[fieldStyles.box, fieldStyles.focusedBox, styles.input]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: 0,
    borderRadius: RADIUS.full,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
