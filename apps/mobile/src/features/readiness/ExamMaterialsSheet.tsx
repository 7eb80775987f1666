import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import { getMaterialIcon } from '../materials/materialIcons';
import { SelectionList } from '../studySets/SelectionList';
import type { ExamReadiness } from './readiness.endpoints';

interface ExamMaterialsSheetProps {
  isVisible: boolean;
  readiness: ExamReadiness;
  onClose: () => void;
}

export function ExamMaterialsSheet({
  isVisible,
  readiness: { exam, classMaterials, materialIds },
  onClose,
}: ExamMaterialsSheetProps): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();

  function linkMaterials(linkedIds: string[] | null): void {
    void writeRecords((writer) =>
      writer.updateRecord('items', exam.id, { materialIds: linkedIds }),
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('readiness.materials.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {exam.materialIds === null ? (
        <Typography color="textSecondary">{t('readiness.materials.isDefault')}</Typography>
      ) : (
        <TextButton
          label={t('readiness.materials.useDefault')}
          onPress={() => linkMaterials(null)}
        />
      )}
      <SelectionList
        title={t('studySets.form.materials')}
        options={classMaterials.map((material) => ({
          id: material.id,
          title: material.fileName,
          leading: <IconTile {...getMaterialIcon(material)} />,
        }))}
        selectedIds={materialIds}
        onChange={linkMaterials}
      />
    </Sheet>
  );
}
