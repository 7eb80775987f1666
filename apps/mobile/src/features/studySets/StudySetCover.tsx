import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ColorCard } from '../../components/ColorCard';
import { layout } from '../../components/layout';
import { Typography } from '../../components/Typography';
import { joinDetails } from '../../i18n/joinDetails';
import { useColors } from '../../theme/theme';
import { getClassLabel } from '../classes/classes.rules';
import { ReadOnlyBanner } from '../classes/ReadOnlyBanner';
import type { StudySetOverview } from './studySets.endpoints';
import { STUDY_SET_ICONS } from './studySetTypes';

export interface StudySetViewProps {
  studySet: StudySetOverview;
}

export function StudySetCover({
  studySet,
  details,
}: StudySetViewProps & { details?: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { classRecord, type, title } = studySet;
  const Icon = STUDY_SET_ICONS[type].icon;
  return (
    <View style={layout.stack}>
      <ColorCard color={classRecord.color}>
        <View>
          <Typography variant="caption" color="onPrimary">
            {joinDetails(getClassLabel(classRecord), t(`studySets.types.${type}`))}
          </Typography>
          <Typography variant="title" role="heading" color="onPrimary">
            {title}
          </Typography>
        </View>
        {details !== undefined && (
          <View style={layout.row}>
            <Icon size={18} color={colors.onPrimary} />
            <Typography variant="label" color="onPrimary" style={layout.fill}>
              {details}
            </Typography>
          </View>
        )}
      </ColorCard>
      {!classRecord.isActive && <ReadOnlyBanner />}
    </View>
  );
}
