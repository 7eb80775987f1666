import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ItemType } from '../../api/generatedApi';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { layout } from '../../components/layout';
import { ITEM_TYPE_ICONS, ITEM_TYPES } from './itemTypes';

interface ItemTypeFieldProps {
  value: ItemType;
  onChange: (type: ItemType) => void;
  isDisabled?: boolean;
}

export function ItemTypeField({ value, onChange, isDisabled }: ItemTypeFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('items.fields.type')}>
      <View style={layout.wrap}>
        {ITEM_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`items.types.${type}`)}
            icon={ITEM_TYPE_ICONS[type]}
            isSelected={type === value}
            isDisabled={isDisabled}
            onPress={() => onChange(type)}
          />
        ))}
      </View>
    </Field>
  );
}
