import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import type { ClassRecord } from '../../db/records';
import { useSyllabusStep } from '../items/useSyllabusStep';

function EmptyClassRow({ classRecord }: { classRecord: ClassRecord }): ReactNode {
  const { t } = useTranslation();
  const step = useSyllabusStep(classRecord.id);

  return (
    <ListRow
      title={classRecord.name}
      subtitle={step && t(`home.hero.${step.name}.title`)}
      leading={<IconTile icon={FileUp} color={classRecord.color} />}
      hasChevron
      onPress={() => router.navigate(`/class/${classRecord.id}`)}
    />
  );
}

/** Lists the classes without items, each with its next step. Renders nothing if there are none. */
export function EmptyClassesSection({ classRecords }: { classRecords: ClassRecord[] }): ReactNode {
  const { t } = useTranslation();
  if (classRecords.length === 0) return null;

  return (
    <View>
      <SectionHeader title={t('home.emptyClasses')} />
      <ListGroup>
        {classRecords.map((classRecord) => (
          <EmptyClassRow key={classRecord.id} classRecord={classRecord} />
        ))}
      </ListGroup>
    </View>
  );
}
