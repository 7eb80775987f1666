import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudySetType } from '../../api/generatedApi';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import { useIsOnline } from '../../store/SessionContext';
import type { MaterialEntry } from '../materials/materials.endpoints';
import { SelectionList } from './SelectionList';
import { SIZE_CHOICES } from './studySetTypes';
import { useGenerateStudySet } from './useGenerateStudySet';
import { useSourceOptions } from './useSourceOptions';

interface GenerateSheetProps {
  isVisible: boolean;
  type: StudySetType;
  classId: string;
  readyMaterials: MaterialEntry[];
  pendingMaterialCount: number;
  onClose: () => void;
}

/** Give each `type` its own `key`. */
export function GenerateSheet({
  isVisible,
  type,
  classId,
  readyMaterials,
  pendingMaterialCount,
  onClose,
}: GenerateSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sizeChoice = SIZE_CHOICES[type];
  const { title, options, defaultIds, maxCount } = useSourceOptions(type, classId, readyMaterials);
  const [selectedIds = defaultIds, setSelectedIds] = useState<string[]>();
  const [size, setSize] = useState(sizeChoice?.initialOption ?? 'all');
  const [requestError, setRequestError] = useState<string>();
  const { generateStudySet, isPending } = useGenerateStudySet(setRequestError);
  const exceedsMaxCount = selectedIds.length > maxCount;
  const errorMessage = exceedsMaxCount
    ? t('studySets.form.maxSelection', { count: maxCount })
    : requestError;

  function closeSheet(): void {
    onClose();
    setSelectedIds(undefined);
    setRequestError(undefined);
  }

  async function submitRequest(): Promise<void> {
    setRequestError(undefined);
    const sources =
      type === 'drill' ? { topicIds: selectedIds } : { sourceMaterialIds: selectedIds };
    const request = { ...sources, classId, type, size: size === 'all' ? undefined : size };
    if (await generateStudySet(request)) closeSheet();
  }

  const sheetProps = { isVisible, title: t(`studySets.types.${type}`), onClose: closeSheet };
  if (type === 'drill' && options?.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <EmptyState
          isInline
          title={t('studySets.noTopics.title')}
          message={t('studySets.noTopics.message')}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <OfflineBanner message={t('studySets.offline')} />
      {isOnline && errorMessage !== undefined && (
        <Banner tone="danger" icon={CircleAlert} message={errorMessage} />
      )}
      <Button
        label={t('studySets.generate')}
        icon={Sparkles}
        isDisabled={!isOnline || selectedIds.length === 0 || exceedsMaxCount}
        isLoading={isPending}
        onPress={submitRequest}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer} hasList>
      <SelectionList
        title={title}
        options={options ?? []}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      >
        <Typography color="textSecondary">{t(`studySets.descriptions.${type}`)}</Typography>
        {sizeChoice && (
          <Field
            label={t(
              type === 'flashcards' ? 'studySets.form.cardCount' : 'studySets.form.questionCount',
            )}
          >
            <SegmentedControl
              options={sizeChoice.options}
              value={size}
              getLabel={(option) =>
                option === 'all' ? t('studySets.form.allTerms') : String(option)
              }
              onChange={setSize}
            />
          </Field>
        )}
        {pendingMaterialCount > 0 && (
          <Banner
            icon={Hourglass}
            message={t('studySets.form.pending', { count: pendingMaterialCount })}
          />
        )}
      </SelectionList>
    </Sheet>
  );
}
