import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MaterialKind } from '../../api/generatedApi';
import { useShowToast } from '../../components/ToastProvider';
import { formatDate } from '../../i18n/dateFormat';
import type { PickedFile } from '../../services/media/pickers';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../store/account';
import { useClock } from '../../store/ClockContext';
import {
  addPickedFiles,
  createDraft,
  uploadFormSchema,
  type Draft,
  type RejectedFile,
  type UploadFormValues,
} from './drafts.rules';
import type { MaterialSource } from './SourcePicker';

/** The server detects the format from the bytes, so a file of unknown type can be picked too. */
const MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/octet-stream',
  'text/*',
  'image/*',
  'audio/*',
];

type DraftSource = Exclude<MaterialSource, 'recorder'>;

interface DraftsForm extends Pick<
  UseFormReturn<UploadFormValues>,
  'control' | 'handleSubmit' | 'formState'
> {
  drafts: Draft[];
  rejectedFiles: RejectedFile[];
  isPicking: boolean;
  isCameraDenied: boolean;
  addDrafts: (source: DraftSource) => Promise<void>;
  replaceDraft: (index: number, draft: Draft) => void;
  removeDraft: (index: number) => void;
}

/** The state of the Upload screen. A `kind` applies to every new draft. */
export function useDrafts(kind: MaterialKind | undefined): DraftsForm {
  const { t } = useTranslation();
  const { pickers } = useServices();
  const { maxFileBytes } = useAccount().limits;
  const date = formatDate(useClock().today, 'MMM d');
  const showToast = useShowToast();
  const [rejectedFiles, setRejectedFiles] = useState<RejectedFile[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { control, handleSubmit, formState, getValues, setValue } = useForm<UploadFormValues>({
    resolver: zodResolver(uploadFormSchema),
    defaultValues: { drafts: [] },
  });

  function setDrafts(drafts: Draft[]): void {
    setValue('drafts', drafts, { shouldValidate: formState.isSubmitted });
  }

  function getDefaultName(source: 'photos' | 'note'): string {
    return kind ? t(`materials.kinds.${kind}`) : t(`uploads.${source}.defaultName`, { date });
  }

  async function pickFiles(source: DraftSource): Promise<PickedFile[]> {
    if (source === 'files')
      return pickers.pickDocuments({ mimeTypes: MIME_TYPES, isMultiple: true });
    if (source === 'library') return pickers.pickPhotos();
    const isGranted = (await pickers.requestCameraPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? pickers.takePhoto() : [];
  }

  async function addDrafts(source: DraftSource): Promise<void> {
    if (source === 'note') {
      const name = getDefaultName(source);
      const note = createDraft({ source, name, kind: kind ?? 'notes', files: [] });
      return setDrafts([...getValues('drafts'), note]);
    }
    if (isPicking) return;
    setIsPicking(true);
    try {
      const files = await pickFiles(source);
      const options = { maxFileBytes, kind, photosName: getDefaultName('photos') };
      const result = addPickedFiles(getValues('drafts'), files, options);
      setDrafts(result.drafts);
      if (files.length > 0) setRejectedFiles(result.rejectedFiles);
    } catch {
      showToast({ message: t('uploads.pickFailed') });
    }
    setIsPicking(false);
  }

  function removeDraft(index: number): void {
    const drafts = [...getValues('drafts')];
    const [removedDraft] = drafts.splice(index, 1);
    setDrafts(drafts);
    // A file can be picked again, but typed text and new photos exist nowhere else.
    if (!removedDraft || removedDraft.source === 'file') return;
    const onPress = (): void => setDrafts([...getValues('drafts'), removedDraft]);
    showToast({ message: t('uploads.removed'), action: { label: t('common.undo'), onPress } });
  }

  return {
    control,
    handleSubmit,
    formState,
    drafts: useWatch({ control, name: 'drafts' }),
    rejectedFiles,
    isPicking,
    isCameraDenied,
    addDrafts,
    replaceDraft: (index, draft) => setValue(`drafts.${index}`, draft),
    removeDraft,
  };
}
