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
  const readingCount = initialRows.length - deadlineCount;

  function getHeadline(): string {
    if (initialRows.some((row) => row.change !== 'new'))
      return t('review.foundChanges', { count: initialRows.length - unchangedCount });
    const deadlines = t('review.deadlineCount', { count: deadlineCount });
    const readings = t('review.readingCount', { count: readingCount });
    if (deadlineCount > 0 && readingCount > 0)
      return t('review.foundBoth', { deadlines, readings });
    return t('review.found', { items: deadlineCount > 0 ? deadlines : readings });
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
