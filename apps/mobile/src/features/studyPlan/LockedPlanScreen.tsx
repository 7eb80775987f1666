import CircleCheck from 'lucide-react-native/icons/circle-check';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import School from 'lucide-react-native/icons/school';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Typography } from '../../components/Typography';
import { useOpenUpgradeSheet } from '../../store/useOpenUpgradeSheet';
import { useColors } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { TimelineTile } from './timeline/TimelineTile';

const FEATURE_TILES = [
  { name: 'classes', icon: School, fill: 'surfaceMuted', textColor: 'textSecondary', height: 60 },
  { name: 'exams', icon: GripVertical, fill: 'primary', textColor: 'onPrimary', height: 84 },
  { name: 'timer', icon: CircleCheck, fill: 'successSoft', textColor: 'successText', height: 60 },
] as const;

/** Describes the Study Plan in the shape of its timeline. */
export function LockedPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const openUpgradeSheet = useOpenUpgradeSheet();
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('studyPlan.title')} />}
      footer={
        <Button
          icon={Sparkles}
          label={t('studyPlan.locked.action')}
          onPress={() => openUpgradeSheet('studyPlan')}
        />
      }
    >
      <View style={styles.content}>
        <Card style={styles.card}>
          {FEATURE_TILES.map(({ name, fill, height, ...tileProps }) => (
            <TimelineTile
              key={name}
              {...tileProps}
              title={t(`studyPlan.locked.features.${name}.title`)}
              details={[t(`studyPlan.locked.features.${name}.detail`)]}
              fillColor={colors[fill]}
              height={height * fontScale}
            />
          ))}
        </Card>
        <Typography variant="title" role="heading" isCentered>
          {t('studyPlan.locked.title')}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {t('studyPlan.locked.message')}
        </Typography>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  card: { gap: SPACING.sm, padding: SPACING.md, marginBottom: SPACING.lg },
});
