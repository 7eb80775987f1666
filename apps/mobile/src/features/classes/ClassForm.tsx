import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FormInputField } from '../../components/InputField';
import { ScrollScreen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { useShowToast } from '../../components/ToastProvider';
import { Typography } from '../../components/Typography';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { ClassRecord } from '../../db/records';
import { expandMeetingGroups, groupMeetings, type MeetingGroup } from './classes.rules';
import { classFormSchema } from './classForm.rules';
import { ColorField } from './ColorField';
import { DeleteClassButton } from './DeleteClassButton';
import { MeetingGroupCard } from './MeetingGroupCard';

const MAX_MEETING_GROUPS = 5;
const NEW_MEETING_GROUP: MeetingGroup = { weekdays: [], start: '10:00', end: '10:50' };

export type ClassFields = Pick<ClassRecord, 'name' | 'code' | 'color' | 'meetings'>;

interface ClassFormProps {
  title: string;
  submitLabel: string;
  initialFields: ClassFields;
  /** Adds a button that deletes this class. */
  deletableClass?: ClassRecord;
  /** Resolves with whether the class was saved. */
  onSave: (fields: ClassFields) => Promise<boolean>;
  onSaved: () => void;
}

export function ClassForm({
  title,
  submitLabel,
  initialFields,
  deletableClass,
  onSave,
  onSaved,
}: ClassFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(classFormSchema),
    defaultValues: {
      name: initialFields.name,
      code: initialFields.code ?? '',
      color: initialFields.color,
      meetingGroups: groupMeetings(initialFields.meetings),
    },
  });
  const meetingGroups = useFieldArray({ control, name: 'meetingGroups' });
  const allowLeaving = useDiscardGuard(formState.isDirty);
  const { errors } = formState;

  const submitForm = handleSubmit(
    async ({ name, code, color, meetingGroups: groups }) => {
      const meetings = expandMeetingGroups(groups);
      if (!(await onSave({ name, code: code || null, color, meetings }))) return;
      allowLeaving();
      onSaved();
    },
    (formErrors) => {
      // An invalid text field takes the focus and scrolls into view. A meeting time cannot.
      if (formErrors.meetingGroups) showToast({ message: t('classes.form.checkMeetings') });
    },
  );

  const header = (
    <ScreenHeader title={title}>
      {deletableClass && (
        <DeleteClassButton classRecord={deletableClass} onDeleted={allowLeaving} />
      )}
    </ScreenHeader>
  );
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <FormInputField
        control={control}
        name="name"
        label={t('classes.form.name')}
        placeholder={t('classes.form.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={initialFields.name === ''}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('code')}
      />
      <FormInputField
        control={control}
        name="code"
        label={t('classes.form.code')}
        placeholder={t('classes.form.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => <ColorField value={field.value} onChange={field.onChange} />}
      />
      <View>
        <SectionHeader title={t('classes.form.meetings')} />
        <Typography variant="caption" color="textSecondary">
          {t('classes.form.meetingsHint')}
        </Typography>
      </View>
      {meetingGroups.fields.map(({ id }, index) => (
        <Controller
          key={id}
          control={control}
          name={`meetingGroups.${index}`}
          render={({ field }) => (
            <MeetingGroupCard
              group={field.value}
              errors={errors.meetingGroups?.[index]}
              onChange={field.onChange}
              onRemove={() => meetingGroups.remove(index)}
            />
          )}
        />
      ))}
      {meetingGroups.fields.length < MAX_MEETING_GROUPS && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('classes.form.addMeeting')}
          onPress={() => meetingGroups.append(NEW_MEETING_GROUP)}
        />
      )}
    </ScrollScreen>
  );
}
