import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudySetType } from '../../api/generatedApi';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../store/account';
import { useIsOnline } from '../../store/SessionContext';
import { useColors } from '../../theme/theme';
import type { MaterialEntry } from '../materials/materials.endpoints';
import { useListSetsWithSourcesQuery } from './sources.endpoints';
import { STUDY_SET_ICONS } from './studySetTypes';
import { useGenerateStudySet } from './useGenerateStudySet';

const SHEET_TYPES: StudySetType[] = ['questions', 'summary', 'practice_exam', 'guide'];

interface SetTypeRowProps {
  type: StudySetType;
  hasSet: boolean;
  onPress: () => void;
}

function SetTypeRow({ type, hasSet, onPress }: SetTypeRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isAvailable = useIsOnline() || hasSet;
  const isLocked = !useAccount().limits.studySetTypes.includes(type) && !hasSet;
  const { icon, tone } = STUDY_SET_ICONS[type];
  const name = t(`studySets.types.${type}`);
  return (
    <ListRow
      title={name}
      titleColor={isAvailable ? 'text' : 'textSecondary'}
      subtitle={t(`studySets.descriptions.${type}`)}
      label={isLocked ? t('studySets.locked', { name }) : undefined}
      leading={<IconTile icon={icon} tone={isAvailable ? tone : 'neutral'} />}
      trailing={
        <>
          {hasSet && <Badge tone="primary" label={t('studySets.material.open')} />}
          {isLocked && <Lock size={18} color={colors.textSecondary} />}
        </>
      }
      onPress={isAvailable ? onPress : undefined}
    />
  );
}

/** Opens the study sets that come from one material alone, and generates the missing ones. */
export function MaterialStudyActions({ entry }: { entry: MaterialEntry }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sources = { classId: entry.classId, sourceMaterialIds: [entry.id] };
  const { data: existingSets } = useListSetsWithSourcesQuery(sources);
  const { openOrGenerateSet, isPending } = useGenerateStudySet();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [requestedType, setRequestedType] = useState<StudySetType>();
  if (!existingSets) return null;

  const existingTypes = existingSets.map(({ type }) => type);
  const hasFlashcards = existingTypes.includes('flashcards');
  const needsConnection = !isOnline && !hasFlashcards;

  function openSet(type: StudySetType): void {
    setIsSheetVisible(false);
    setRequestedType(type);
    void openOrGenerateSet({ ...sources, type });
  }

  return (
    <>
      {needsConnection && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('studySets.material.offline')}
        </Typography>
      )}
      <View style={layout.columns}>
        <Button
          icon={Layers}
          label={t(`studySets.material.${hasFlashcards ? 'openFlashcards' : 'makeFlashcards'}`)}
          isDisabled={needsConnection}
          isLoading={isPending && requestedType === 'flashcards'}
          onPress={() => openSet('flashcards')}
          style={layout.fill}
        />
        <Button
          variant="secondary"
          label={t('studySets.material.more')}
          isLoading={isPending && requestedType !== 'flashcards'}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <Sheet
        isVisible={isSheetVisible}
        title={t('studySets.material.moreTitle')}
        onClose={() => setIsSheetVisible(false)}
      >
        <OfflineBanner message={t('studySets.offline')} />
        <ListGroup>
          {SHEET_TYPES.map((type) => (
            <SetTypeRow
              key={type}
              type={type}
              hasSet={existingTypes.includes(type)}
              onPress={() => openSet(type)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
