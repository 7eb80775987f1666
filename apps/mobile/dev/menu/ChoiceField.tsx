import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import { Field } from '../../src/components/Field';
import { layout } from '../../src/components/layout';

interface ChoiceFieldProps {
  label: string;
  /** The action of each chip, by its label. */
  actions: Record<string, () => void>;
  selectedLabel?: string;
}

export function ChoiceField({ label, actions, selectedLabel }: ChoiceFieldProps): ReactNode {
  return (
    <Field label={label}>
      <View style={layout.wrap}>
        {Object.entries(actions).map(([chipLabel, onPress]) => (
          <Chip
            key={chipLabel}
            label={chipLabel}
            tone="primary"
            isSelected={selectedLabel === undefined ? undefined : chipLabel === selectedLabel}
            onPress={onPress}
          />
        ))}
      </View>
    </Field>
  );
}
