import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createTextSchema } from '../i18n/textSchema';
import { Button } from './Button';
import { FormInputField } from './InputField';
import { Sheet } from './Sheet';

interface RenameSheetProps {
  isVisible: boolean;
  title: string;
  label: string;
  initialName: string;
  maxLength: number;
  /** Resolves with whether the name was saved, in which case the sheet closes. */
  onSave: (name: string) => Promise<boolean>;
  onClose: () => void;
}

function RenameForm({
  label,
  initialName,
  maxLength,
  onSave,
  onClose,
}: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: createTextSchema(maxLength, t('common.required')) })),
    defaultValues: { name: initialName },
  });
  const saveName = handleSubmit(async ({ name }) => {
    if (await onSave(name)) onClose();
  });
  return (
    <>
      <FormInputField
        control={control}
        name="name"
        label={label}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <Button label={t('common.save')} onPress={saveName} isLoading={formState.isSubmitting} />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps): ReactNode {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <RenameForm {...props} />
    </Sheet>
  );
}
