import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';

/** Quotes a citation whose material cannot be shown. Renders nothing without a `snippet`. */
export function SnippetCard({ snippet }: { snippet?: string }): ReactNode {
  const { t } = useTranslation();
  if (!snippet) return null;
  return (
    <Card style={layout.tightStack}>
      <Typography variant="caption" color="textSecondary">
        {t('materials.snippet')}
      </Typography>
      <Typography selectable>“{snippet}”</Typography>
    </Card>
  );
}
