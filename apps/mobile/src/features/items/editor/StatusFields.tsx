import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemStatus } from '../../../api/generatedApi';
import { Field } from '../../../components/Field';
import { layout } from '../../../components/layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Typography } from '../../../components/Typography';
import { SPACING } from '../../../theme/tokens';
import { ITEM_STATUSES, type ItemFormMethods } from './itemForm.rules';
import { NumberField } from './NumberField';

interface StatusFieldsProps {
  form: ItemFormMethods;
  isDisabled: boolean;
}

function ScoreFields({ form: { control }, isDisabled }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isPercentage = useWatch({ control, name: 'scorePossible' }).trim() === '';
  const percentSign = (
    <Typography color="textSecondary" style={styles.unit}>
      %
    </Typography>
  );

  return (
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <NumberField
          control={control}
          name="scoreEarned"
          label={t('items.fields.score')}
          readOnly={isDisabled}
          trailing={isPercentage && percentSign}
        />
        <NumberField
          control={control}
          name="scorePossible"
          label={t('items.fields.scorePossible')}
          readOnly={isDisabled}
        />
      </View>
      {!isDisabled && (
        <Typography variant="caption" color="textSecondary">
          {t('items.fields.scoreHint')}
        </Typography>
      )}
    </View>
  );
}

/** The status, and a done item's score. */
export function StatusFields({ form, isDisabled }: StatusFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'status' });

  function selectStatus(status: ItemStatus): void {
    if (isDisabled) return;
    field.onChange(status);
    if (status === 'done') return;
    // A hidden field must not keep text that fails validation.
    form.resetField('scoreEarned');
    form.resetField('scorePossible');
  }

  return (
    <>
      <Field label={t('items.fields.status')}>
        <SegmentedControl
          options={ITEM_STATUSES}
          value={field.value}
          getLabel={(status) => t(`items.statuses.${status}`)}
          onChange={selectStatus}
        />
      </Field>
      {field.value === 'done' && <ScoreFields form={form} isDisabled={isDisabled} />}
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
