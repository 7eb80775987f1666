import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES } from '../../theme/tokens';

const CHARACTERS_PER_LINE = 24;
const MAX_LINE_COUNT = 4;

interface QuestionInputProps {
  text: string;
  placeholder: string;
  canSend: boolean;
  onChange: (text: string) => void;
  onSend: () => void;
}

export function QuestionInput({
  text,
  placeholder,
  canSend,
  onChange,
  onSend,
}: QuestionInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isTooLong = text.trim().length > useAccount().limits.maxTutorMessageLength;
  const isSendable = canSend && text.trim() !== '' && !isTooLong;
  return (
    <View style={layout.tightStack}>
      {isTooLong && (
        <Typography role="alert" variant="caption" color="dangerText">
          {t('errors.message_too_long')}
        </Typography>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label={t('tutor.input')}
          value={text}
          onChangeText={onChange}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primaryText}
          multiline
          numberOfLines={Math.min(
            MAX_LINE_COUNT,
            1 + Math.floor(text.length / CHARACTERS_PER_LINE),
          )}
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={isSendable ? () => onSend() : undefined}
          maxFontSizeMultiplier={1.6}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label={t('tutor.send')}
          isDisabled={!isSendable}
          onPress={onSend}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    flex: 1,
    maxHeight: 120,
    paddingHorizontal: SPACING.lg,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
