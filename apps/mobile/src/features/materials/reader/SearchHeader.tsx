import { usePreventRemove } from 'expo-router/react-navigation';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useFieldStyles } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { layout } from '../../../components/layout';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Typography } from '../../../components/Typography';
import { useTextInputColors } from '../../../components/useTextInputColors';
import { createThemedStyles } from '../../../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { MAX_MATCH_COUNT } from './textMarks.rules';
import type { TextSearch } from './useTextSearch';

const MAX_QUERY_LENGTH = 200;

export function SearchHeader({ search }: { search: TextSearch }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const inputColors = useTextInputColors();
  const closeSearch = (): void => search.setQuery(null);
  // Android's back button closes the search before the screen.
  usePreventRemove(true, closeSearch);

  const input = (
    <TextInput
      aria-label={t('materials.reader.search')}
      placeholder={t('materials.reader.search')}
      {...inputColors}
      value={search.query ?? ''}
      onChangeText={search.setQuery}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={1.5}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={[fieldStyles.box, fieldStyles.focusedBox, styles.input]}
    />
  );
  return <ScreenHeader center={input} closeIcon={X} onBack={closeSearch} />;
}

export function MatchNavigator({ search }: { search: TextSearch }): ReactNode {
  const { t } = useTranslation();
  const matchCount = search.matches.length;
  const total = matchCount === MAX_MATCH_COUNT ? `${matchCount}+` : matchCount;
  return (
    <View style={layout.row}>
      <Typography variant="label" color="textSecondary" aria-live="polite" style={layout.fill}>
        {matchCount === 0
          ? t('materials.reader.noMatches')
          : t('materials.reader.matchPosition', { number: search.matchIndex + 1, total })}
      </Typography>
      <IconButton
        icon={ChevronUp}
        label={t('materials.reader.previousMatch')}
        isDisabled={matchCount < 2}
        onPress={() => search.moveToMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('materials.reader.nextMatch')}
        isDisabled={matchCount < 2}
        onPress={() => search.moveToMatch(1)}
      />
    </View>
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
