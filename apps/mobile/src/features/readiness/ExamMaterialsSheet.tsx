import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Toggle } from '../../components/Toggle';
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
      hasList
    >
      <SelectionList
        title={t('studySets.form.materials')}
        options={classMaterials.map((material) => ({
          id: material.id,
          title: material.fileName,
          leading: <IconTile {...getMaterialIcon(material)} />,
        }))}
        selectedIds={materialIds}
        onChange={linkMaterials}
      >
        <View style={layout.rowBetween}>
          <Typography color="textSecondary" style={layout.fill}>
            {t('readiness.materials.useDefault')}
          </Typography>
          <Toggle
            label={t('readiness.materials.useDefault')}
            isOn={exam.materialIds === null}
            onChange={(isOn) => linkMaterials(isOn ? null : materialIds)}
          />
        </View>
      </SelectionList>
    </Sheet>
  );
}
