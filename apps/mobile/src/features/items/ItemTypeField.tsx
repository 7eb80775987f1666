import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ItemType } from '../../api/generatedApi';
import { Field } from '../../components/Field';
import { Tappable } from '../../components/Tappable';
import { Typography } from '../../components/Typography';
import { createThemedStyles, useColors } from '../../theme/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ITEM_TYPE_ICONS, ITEM_TYPES } from './itemTypes';

interface ItemTypeFieldProps {
  value: ItemType;
  onChange: (type: ItemType) => void;
}

export function ItemTypeField({ value, onChange }: ItemTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  function renderOption(type: ItemType): ReactNode {
    const Icon = ITEM_TYPE_ICONS[type];
    const label = t(`items.types.${type}`);
    const color = type === value ? 'primaryText' : 'textSecondary';
    return (
      <Tappable
        key={type}
        role="radio"
        label={label}
        aria-checked={type === value}
        onPress={() => onChange(type)}
        style={[styles.option, type === value && styles.selectedOption]}
      >
        <Icon size={20} color={colors[color]} />
        <Typography variant="small" color={color}>
          {label}
        </Typography>
      </Tappable>
    );
  }

  return (
    <Field label={t('items.fields.type')}>
      <View role="radiogroup" style={styles.options}>
        {ITEM_TYPES.map(renderOption)}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 3,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
