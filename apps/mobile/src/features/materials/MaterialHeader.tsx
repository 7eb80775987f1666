import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MaterialPart } from '../../api/generatedApi';
import { useAskConfirmation } from '../../components/ConfirmProvider';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RenameSheet } from '../../components/RenameSheet';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { SheetList } from '../../components/SheetList';
import { Typography } from '../../components/Typography';
import { useWriteRecords } from '../../components/useWriteRecords';
import { goBack } from '../../lib/navigation';
import { MAX_FILE_NAME_LENGTH } from '../uploads/drafts.rules';
import { deleteMaterial } from './deleteMaterial';
import type { MaterialEntry } from './materials.endpoints';
import { isReviewable } from './materialStatus.rules';
import { OriginalFileRow } from './OriginalFileRow';

interface MaterialHeaderProps {
  entry: MaterialEntry;
  /** The files that the menu offers to open. */
  parts?: MaterialPart[];
  /** Omitted for a material without headings. */
  onShowContents?: () => void;
  /** Buttons before the menu's. */
  children?: ReactNode;
}

/** A material's name, with the menu of its actions. */
export function MaterialHeader({
  entry,
  parts = [],
  onShowContents,
  children,
}: MaterialHeaderProps): ReactNode {
  const { t } = useTranslation();
  const askConfirmation = useAskConfirmation();
  const writeRecords = useWriteRecords();
  const [sheet, setSheet] = useState<'menu' | 'rename' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function showContents(): void {
    closeSheet();
    onShowContents?.();
  }

  function openReview(): void {
    closeSheet();
    router.navigate(`/material/${entry.id}/review`);
  }

  async function confirmDeletion(): Promise<void> {
    closeSheet();
    const isConfirmed = await askConfirmation({
      title: t('materials.delete.title', { name: entry.fileName }),
      message: t(
        entry.source === 'upload' ? 'materials.delete.uploadMessage' : 'materials.delete.message',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await writeRecords((writer) => deleteMaterial(writer, entry.id)))) goBack();
  }

  const actions = (
    <View style={layout.tightStack}>
      <ListGroup>
        {onShowContents && (
          <ListRow
            title={t('materials.reader.contents')}
            leading={<IconTile icon={List} />}
            onPress={showContents}
          />
        )}
        {isReviewable(entry) && (
          <ListRow
            title={t('materials.menu.review')}
            leading={<IconTile icon={CalendarCheck} />}
            onPress={openReview}
          />
        )}
        {entry.source === 'server' && entry.classRecord.isActive && (
          <ListRow
            title={t('common.rename')}
            leading={<IconTile icon={Pencil} />}
            onPress={() => setSheet('rename')}
          />
        )}
        <ListRow
          title={t('materials.delete.action')}
          titleColor="dangerText"
          leading={<IconTile icon={Trash} tone="danger" />}
          onPress={confirmDeletion}
        />
      </ListGroup>
      {parts.length > 0 && (
        <SectionHeader title={t('materials.menu.files', { count: parts.length })} />
      )}
    </View>
  );
  // File names are too long for the header's own title style.
  const title = (
    <Typography variant="button" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
      {entry.fileName}
    </Typography>
  );
  return (
    <>
      <ScreenHeader center={title}>
        {children}
        <IconButton
          icon={Ellipsis}
          label={t('materials.menu.open')}
          onPress={() => setSheet('menu')}
        />
      </ScreenHeader>
      <Sheet isVisible={sheet === 'menu'} title={entry.fileName} onClose={closeSheet} hasList>
        <SheetList
          header={actions}
          rows={parts.map((part) => ({ ...part, id: String(part.partIndex) }))}
          renderRow={(part) => <OriginalFileRow entry={entry} part={part} />}
        />
      </Sheet>
      <RenameSheet
        isVisible={sheet === 'rename'}
        title={t('common.rename')}
        label={t('materials.menu.name')}
        initialName={entry.fileName}
        maxLength={MAX_FILE_NAME_LENGTH}
        onSave={(fileName) =>
          writeRecords((writer) => writer.updateRecord('materials', entry.id, { fileName }))
        }
        onClose={closeSheet}
      />
    </>
  );
}
