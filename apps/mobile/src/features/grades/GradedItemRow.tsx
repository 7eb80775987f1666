import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Typography } from '../../components/Typography';
import type { ClassRecord, Item } from '../../db/records';
import { joinDetails } from '../../i18n/joinDetails';
import { ITEM_TYPE_ICONS } from '../items/itemTypes';
import { formatGrade, getScorePct } from './grades.rules';

interface GradedItemRowProps {
  item: Item;
  classRecord: ClassRecord;
  onPress: () => void;
}

export function GradedItemRow({ item, classRecord, onPress }: GradedItemRowProps): ReactNode {
  const { t } = useTranslation();
  const scorePct = getScorePct(item);
  const scoreText = scorePct !== null && formatGrade(scorePct);
  const canAddScore = !scoreText && item.status === 'done' && classRecord.isActive;
  const subtitle = joinDetails(
    item.weightPct === null
      ? t('grades.noWeight')
      : t('grades.weight', { weight: formatGrade(item.weightPct) }),
    scoreText &&
      item.scorePossible !== null &&
      t('grades.points', { earned: item.scoreEarned, possible: item.scorePossible }),
  );
  return (
    <ListRow
      title={item.title}
      subtitle={subtitle}
      label={joinDetails(item.title, subtitle, scoreText, canAddScore && t('grades.addScore'))}
      leading={<IconTile icon={ITEM_TYPE_ICONS[item.type]} color={classRecord.color} />}
      trailing={
        scoreText ? (
          <Typography variant="heading">{scoreText}</Typography>
        ) : (
          canAddScore && <Badge tone="primary" label={t('grades.addScore')} />
        )
      }
      hasChevron={!scoreText && !canAddScore && classRecord.isActive}
      onPress={classRecord.isActive ? onPress : undefined}
    />
  );
}
