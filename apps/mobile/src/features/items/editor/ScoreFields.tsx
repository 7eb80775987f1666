import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldRow } from '../../../components/FieldRow';
import { layout } from '../../../components/layout';
import { Typography } from '../../../components/Typography';
import { SPACING } from '../../../theme/tokens';
import type { ItemFormMethods } from './itemForm.rules';
import { NumberField } from './NumberField';

export function ScoreFields({ form: { control } }: { form: ItemFormMethods }): ReactNode {
  const { t } = useTranslation();
  const isPercentage = useWatch({ control, name: 'scorePossible' }).trim() === '';
  const percentSign = (
    <Typography color="textSecondary" style={styles.unit}>
      %
    </Typography>
  );

  return (
    <View style={layout.tightStack}>
      <FieldRow>
        <NumberField
          control={control}
          name="scoreEarned"
          label={t('items.fields.score')}
          trailing={isPercentage && percentSign}
        />
        <NumberField
          control={control}
          name="scorePossible"
          label={t('items.fields.scorePossible')}
        />
      </FieldRow>
      <Typography variant="caption" color="textSecondary">
        {t('items.fields.scoreHint')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
