import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { useTextInputColors } from '../../components/useTextInputColors';
import { useAccount } from '../../store/account';
import { createThemedStyles } from '../../theme/theme';
import { RADIUS, SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MAX_FONT_SCALE = 1.6;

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
  const inputColors = useTextInputColors();
  const { fontScale } = useWindowDimensions();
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
          {...inputColors}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={isSendable ? () => onSend() : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.input,
            text === '' && { height: TOUCH_TARGET_SIZE * Math.min(fontScale, MAX_FONT_SCALE) },
          ]}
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
    minHeight: TOUCH_TARGET_SIZE,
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
