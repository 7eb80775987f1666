import { zodResolver } from '@hookform/resolvers/zod';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormInputField } from '../../components/InputField';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { useSheetDiscardGuard } from '../../components/useSheetDiscardGuard';
import { cardFormSchema, type CardFormValues } from './cardForm';

interface CardFormSheetProps {
  isVisible: boolean;
  /** Read each time the sheet opens. */
  initialValues: CardFormValues;
  /** If it rejects, the sheet stays open with its text. */
  onSave: (values: CardFormValues) => Promise<void>;
  /** Set for an existing card. */
  onDelete?: () => void;
  onClose: () => void;
}

export function CardFormSheet({
  isVisible,
  initialValues,
  onSave,
  onDelete,
  onClose,
}: CardFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, setError, setFocus, formState } = useForm({
    resolver: zodResolver(cardFormSchema),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting, errors } = formState;
  const sheetProps = useSheetDiscardGuard(isDirty, { isVisible, onClose });
  const isBlankCard = initialValues.front === '';

  const resetForm = useEffectEvent(() => reset(initialValues));
  useEffect(() => {
    if (isVisible) resetForm();
  }, [isVisible]);

  function submitForm(onSaved: (values: CardFormValues) => void): Promise<void> {
    return handleSubmit(async (values) => {
      try {
        await onSave(values);
        onSaved(values);
      } catch {
        setError('root', { message: t('common.saveFailed') });
      }
    })();
  }

  function startNextCard({ topicName }: CardFormValues): void {
    reset({ front: '', back: '', topicName }, { keepFieldsRef: true });
    setFocus('front');
  }

  const footer = (
    <>
      {errors.root && <Banner tone="danger" icon={CircleAlert} message={errors.root.message} />}
      <View style={layout.columns}>
        {onDelete && (
          <Button
            label={t('common.delete')}
            variant="danger"
            onPress={onDelete}
            style={layout.fill}
          />
        )}
        {isBlankCard && (
          <Button
            label={t('flashcards.editor.addAnother')}
            variant="secondary"
            isDisabled={isSubmitting}
            onPress={() => submitForm(startNextCard)}
          />
        )}
        <Button
          label={t('common.save')}
          isLoading={isSubmitting}
          onPress={() => submitForm(onClose)}
          style={layout.fill}
        />
      </View>
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      title={t(onDelete ? 'flashcards.editor.edit' : 'flashcards.editor.add')}
      footer={footer}
    >
      <FormInputField
        control={control}
        name="front"
        label={t('flashcards.editor.front')}
        placeholder={t('flashcards.editor.frontPlaceholder')}
        autoFocus={isBlankCard}
        multiline
        style={styles.front}
      />
      <FormInputField
        control={control}
        name="back"
        label={t('flashcards.editor.back')}
        placeholder={t('flashcards.editor.backPlaceholder')}
        multiline
        style={styles.back}
      />
      <FormInputField
        control={control}
        name="topicName"
        label={t('flashcards.editor.topic')}
        hint={t('flashcards.editor.topicHint')}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  front: { minHeight: 72, maxHeight: 120 },
  back: { maxHeight: 180 },
});
