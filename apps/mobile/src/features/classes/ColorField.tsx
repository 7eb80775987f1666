import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { layout } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { useColors } from '../../theme/theme';
import { CLASS_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const COLOR_NAMES = Object.keys(CLASS_COLORS) as (keyof typeof CLASS_COLORS)[];

export function ColorField({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Field label={t('classes.form.color')}>
      <View role="radiogroup" style={styles.grid}>
        {COLOR_NAMES.map((name) => {
          const color = CLASS_COLORS[name];
          return (
            <Tappable
              key={name}
              role="radio"
              label={t(`classes.colors.${name}`)}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={[layout.center, styles.swatch, { backgroundColor: color }]}
            >
              {color === value && <Check size={22} strokeWidth={3} color={colors.onPrimary} />}
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  swatch: { flexGrow: 1, flexBasis: '20%', height: TOUCH_TARGET_SIZE, borderRadius: RADIUS.md },
});
