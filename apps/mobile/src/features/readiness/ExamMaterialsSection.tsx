import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import { toggleValue } from '../../lib/collections';
import { getMaterialIcon } from '../materials/materialIcons';
import type { ExamReadiness } from './readiness.endpoints';

export function ExamMaterialsSection({ readiness }: { readiness: ExamReadiness }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { exam, classRecord, classMaterials, materialIds } = readiness;
  const isEditable = classRecord.isActive && classMaterials.length > 0;

  function linkMaterials(linkedIds: string[] | null): void {
    void writeRecords((writer) =>
      writer.updateRecord('items', exam.id, { materialIds: linkedIds }),
    );
  }

  const footer = (
    <>
      {exam.materialIds !== null && (
        <TextButton
          label={t('readiness.materials.useDefault')}
          onPress={() => linkMaterials(null)}
        />
      )}
      <Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />
    </>
  );
  return (
    <View>
      <SectionHeader
        title={t('readiness.materials.title')}
        action={
          isEditable
            ? { label: t('readiness.materials.change'), onPress: () => setIsSheetVisible(true) }
            : undefined
        }
      />
      <View style={layout.stack}>
        {exam.materialIds === null && (
          <Typography variant="caption" color="textSecondary">
            {t('readiness.materials.isDefault')}
          </Typography>
        )}
        <ListGroup>
          {materialIds.length === 0 && (
            <ListRow title={t('readiness.materials.none')} titleColor="textSecondary" />
          )}
          {classMaterials
            .filter(({ id }) => materialIds.includes(id))
            .map((material) => (
              <ListRow
                key={material.id}
                title={material.fileName}
                leading={<IconTile {...getMaterialIcon(material)} />}
                hasChevron
                onPress={() => router.navigate(`/material/${material.id}`)}
              />
            ))}
        </ListGroup>
      </View>
      <Sheet
        isVisible={isSheetVisible}
        title={t('readiness.materials.title')}
        onClose={() => setIsSheetVisible(false)}
        footer={footer}
      >
        <ListGroup>
          {classMaterials.map((material) => (
            <ListRow
              key={material.id}
              title={material.fileName}
              leading={<IconTile {...getMaterialIcon(material)} />}
              isChecked={materialIds.includes(material.id)}
              onPress={() => linkMaterials(toggleValue(materialIds, material.id))}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}
