import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { toggleValue } from '../../lib/collections';

export interface SelectionOption extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  id: string;
}

interface SelectionListProps {
  title: string;
  options: SelectionOption[];
  selectedIds: string[];
  onChange: (ids: string[]) => void;
}

export function SelectionList({
  title,
  options,
  selectedIds,
  onChange,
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
    <View>
      <SectionHeader title={title} action={options.length > 1 ? toggleAllAction : undefined} />
      <ListGroup>
        {options.map(({ id, ...rowProps }) => (
          <ListRow
            key={id}
            {...rowProps}
            isChecked={selectedIds.includes(id)}
            onPress={() => onChange(toggleValue(selectedIds, id))}
          />
        ))}
      </ListGroup>
    </View>
  );
}
