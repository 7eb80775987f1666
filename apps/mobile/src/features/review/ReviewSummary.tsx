import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MascotBubble } from '../../components/MascotBubble';
import { Typography } from '../../components/Typography';
import type { ReviewRow } from './review.rules';

interface ReviewSummaryProps {
  initialRows: ReviewRow[];
  sourceName: string;
  blockingCount: number;
}

export function ReviewSummary({
  initialRows,
  sourceName,
  blockingCount,
}: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const unchangedCount = initialRows.filter((row) => row.change === 'unchanged').length;
  const deadlineCount = initialRows.filter((row) => row.type !== 'reading').length;

  function getHeadline(): string {
    if (initialRows.some((row) => row.change !== 'new'))
      return t('review.foundChanges', { count: initialRows.length - unchangedCount });
    return t(deadlineCount > 0 ? 'review.found' : 'review.foundReadings', {
      count: initialRows.length,
    });
  }

  const sentences = [
    t('review.inSource', { sourceName }),
    blockingCount > 0 && t('review.stillUndated', { count: blockingCount }),
    unchangedCount > 0 && t('review.alreadyAdded', { count: unchangedCount }),
  ];
  return (
    <MascotBubble>
      <Typography>
        <Typography variant="bodyStrong">{getHeadline()}</Typography>{' '}
        {sentences.filter(Boolean).join(' ')}
      </Typography>
    </MascotBubble>
  );
}
