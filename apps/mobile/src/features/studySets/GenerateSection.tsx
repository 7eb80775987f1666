import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudySetType } from '../../api/generatedApi';
import { layout } from '../../components/layout';
import { MascotBubble } from '../../components/MascotBubble';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../store/SessionContext';
import type { MaterialEntry } from '../materials/materials.endpoints';
import { GenerateSheet } from './GenerateSheet';
import { GenerateTiles } from './GenerateTiles';

interface GenerateSectionProps {
  classId: string;
  /** The class's materials that have not failed. */
  materials: MaterialEntry[];
}

export function GenerateSection({ classId, materials }: GenerateSectionProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [sheet, setSheet] = useState<{ type: StudySetType; isVisible: boolean }>();
  const readyMaterials = materials.filter(({ status }) => status === 'ready');
  const pendingMaterialCount = materials.length - readyMaterials.length;
  const notice = pendingMaterialCount > 0 ? 'processing' : 'noMaterial';
  return (
    <View>
      <SectionHeader title={t('studySets.generate')} />
      <View style={layout.stack}>
        <OfflineBanner message={t('studySets.offline')} />
        {readyMaterials.length === 0 && (
          <MascotBubble pose={notice === 'processing' ? 'thinking' : 'reading'} mascotSize={72}>
            <Typography variant="bodyStrong">{t(`studySets.${notice}.title`)}</Typography>
            <Typography variant="caption" color="textSecondary">
              {t(`studySets.${notice}.message`)}
            </Typography>
          </MascotBubble>
        )}
        <GenerateTiles
          isDisabled={!isOnline || readyMaterials.length === 0}
          onSelect={(type) => setSheet({ type, isVisible: true })}
        />
      </View>
      {sheet && (
        <GenerateSheet
          {...sheet}
          key={sheet.type}
          classId={classId}
          readyMaterials={readyMaterials}
          pendingMaterialCount={pendingMaterialCount}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </View>
  );
}
