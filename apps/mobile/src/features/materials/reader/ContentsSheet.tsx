import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { layout } from '../../../components/layout';
import { Sheet } from '../../../components/Sheet';
import { SheetList } from '../../../components/SheetList';
import { Tappable } from '../../../components/Tappable';
import { Typography } from '../../../components/Typography';
import { joinDetails } from '../../../i18n/joinDetails';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import type { ContentsEntry } from './contents.rules';

interface ContentsSheetProps<Entry> {
  isVisible: boolean;
  entries: Entry[];
  onSelect: (entry: Entry) => void;
  onClose: () => void;
}

/** The table of contents of a material, a summary or a guide. */
export function ContentsSheet<Entry extends ContentsEntry>({
  isVisible,
  entries,
  onSelect,
  onClose,
}: ContentsSheetProps<Entry>): ReactNode {
  const { t } = useTranslation();

  function renderEntry(entry: Entry): ReactNode {
    const { title, depth = 0, location } = entry;
    return (
      <Tappable
        label={joinDetails(title, location)}
        onPress={() => {
          onClose();
          onSelect(entry);
        }}
        style={[layout.rowBetween, styles.entry, { paddingLeft: depth * SPACING.lg }]}
      >
        <Typography
          variant={depth === 0 ? 'bodyStrong' : 'body'}
          numberOfLines={2}
          style={layout.fill}
        >
          {title}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {location}
        </Typography>
      </Tappable>
    );
  }

  return (
    <Sheet isVisible={isVisible} title={t('materials.reader.contents')} onClose={onClose} hasList>
      <SheetList rows={entries} renderRow={renderEntry} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: SPACING.md },
});
