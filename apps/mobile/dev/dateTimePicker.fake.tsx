import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../src/components/Button';
import { InputField } from '../src/components/InputField';
import { Sheet } from '../src/components/Sheet';
import type { DateTimePickerProps } from '../src/services/services';

const LABELS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function PickerForm({ mode, value, onSelect }: DateTimePickerProps): ReactNode {
  const [text, setText] = useState(value);
  const schema = mode === 'date' ? z.iso.date() : z.iso.time({ precision: -1 });
  return (
    <>
      <InputField
        label={LABELS[mode]}
        hint="A phone shows its own picker here."
        value={text}
        onChangeText={setText}
      />
      <Button
        label={`Set ${mode}`}
        isDisabled={!schema.safeParse(text).success}
        onPress={() => onSelect(text)}
      />
    </>
  );
}

/** Stands in for the system picker, which renders nothing in a browser. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <PickerForm {...props} />
    </Sheet>
  );
}
