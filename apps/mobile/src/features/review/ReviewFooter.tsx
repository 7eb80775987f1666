import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { ScreenFooter } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { i18n } from '../../i18n/i18n';
import { SPACING } from '../../theme/tokens';
import { listBlockingRows, setRowsChecked, type ReviewRow } from './review.rules';

interface ReviewFooterProps {
  rows: ReviewRow[];
  isReadOnly: boolean;
  onChange: (rows: ReviewRow[]) => void;
  onConfirm: () => void;
}

function getConfirmLabel(rows: ReviewRow[]): string {
  const checkedRows = rows.filter((row) => row.isChecked);
  if (checkedRows.length === 0) return i18n.t('review.confirmNothing');
  if (checkedRows.every((row) => row.change === 'new'))
    return i18n.t('review.confirmAdd', { rowCount: checkedRows.length });
  return i18n.t('review.confirmChanges', { count: checkedRows.length });
}

export function ReviewFooter({
  rows,
  isReadOnly,
  onChange,
  onConfirm,
}: ReviewFooterProps): ReactNode {
  const { t } = useTranslation();
  const blockingRows = listBlockingRows(rows);
  const count = blockingRows.length;

  return (
    <ScreenFooter>
      {blockingRows[0] && (
        <View style={[layout.rowBetween, styles.blocker]}>
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            style={layout.shrink}
          >
            {t('review.blocked', { count, title: blockingRows[0].title })}
          </Typography>
          <TextButton
            label={t('review.leaveOut', { count })}
            onPress={() => onChange(setRowsChecked(rows, blockingRows, false))}
          />
        </View>
      )}
      <Button
        label={getConfirmLabel(rows)}
        isDisabled={count > 0 || isReadOnly}
        onPress={onConfirm}
      />
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The TextButton's touch target provides the vertical spacing.
  blocker: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs },
});
