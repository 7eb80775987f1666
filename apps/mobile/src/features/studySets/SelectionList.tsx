import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SheetList } from '../../components/SheetList';
import { toggleValue } from '../../lib/collections';

export interface SelectionOption extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  id: string;
}

interface SelectionListProps {
  title: string;
  options: SelectionOption[];
  selectedIds: string[];
  onChange: (ids: string[]) => void;
  /** Shown above the list. */
  children: ReactNode;
}

/** The child of a Sheet with `hasList`. */
export function SelectionList({
  title,
  options,
  selectedIds,
  onChange,
  children,
}: SelectionListProps): ReactNode {
  const { t } = useTranslation();
  const toggleAllAction =
    selectedIds.length === options.length
      ? { label: t('studySets.form.selectNone'), onPress: () => onChange([]) }
      : {
          label: t('studySets.form.selectAll'),
          onPress: () => onChange(options.map(({ id }) => id)),
        };
  return (
    <SheetList
      rows={options}
      renderRow={({ id, ...rowProps }) => (
        <ListRow
          {...rowProps}
          isChecked={selectedIds.includes(id)}
          onPress={() => onChange(toggleValue(selectedIds, id))}
        />
      )}
      header={
        <View style={layout.stack}>
          {children}
          <SectionHeader title={title} action={options.length > 1 ? toggleAllAction : undefined} />
        </View>
      }
    />
  );
}
