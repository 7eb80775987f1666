import { z } from 'zod';
import type { MaterialKind } from '../../api/generatedApi';
import { i18n } from '../../i18n/i18n';
import { createTextSchema } from '../../i18n/textSchema';
import { sumBy } from '../../lib/collections';
import type { PickedFile } from '../../services/media/pickers';
import { MAX_PART_COUNT } from './uploads.rules';
import type { NewUpload } from './uploadStore';

/** The server's limit of 255, less the number that a separate photo gets. */
export const MAX_FILE_NAME_LENGTH = 240;

/** The first pattern that matches a file's name gives its kind. */
const KIND_PATTERNS: [RegExp, MaterialKind][] = [
  [/syllab(us|i(?![a-z]))|course.?(outline|schedule|calendar)/i, 'syllabus'],
  [/guide|(exam|midterm|final|test).{0,4}review|(review|cheat).?sheet/i, 'guide'],
  [/slide|\.pp[ts]x$/i, 'slides'],
];

/** A material on the Upload screen that has not been queued yet. */
const draftSchema = z
  .object({
    source: z.enum(['file', 'photos', 'note']),
    kind: z.custom<MaterialKind>(),
    name: createTextSchema(MAX_FILE_NAME_LENGTH, i18n.t('uploads.nameRequired')),
    files: z.array(z.custom<PickedFile>()),
    /** Whether the photos are pages of one document. */
    isCombined: z.boolean(),
    text: z.string(),
  })
  .refine(({ source, text }) => source !== 'note' || text.trim() !== '', {
    path: ['text'],
    message: i18n.t('uploads.note.required'),
  });
export type Draft = z.infer<typeof draftSchema>;

export const uploadFormSchema = z.object({ drafts: z.array(draftSchema) });
export type UploadFormValues = z.infer<typeof uploadFormSchema>;

export interface RejectedFile {
  name: string;
  message: string;
}

interface DraftOptions {
  maxFileBytes: number;
  /** The kind that the student has already chosen, which replaces the guess. */
  kind?: MaterialKind;
  photosName: string;
}

export function createDraft(fields: Pick<Draft, 'source' | 'kind' | 'name' | 'files'>): Draft {
  return { ...fields, isCombined: true, text: '' };
}

function guessKind({ name, mimeType }: PickedFile): MaterialKind {
  if (mimeType.startsWith('audio/')) return 'recording';
  return KIND_PATTERNS.find(([pattern]) => pattern.test(name))?.[1] ?? 'notes';
}

function findRejection(file: PickedFile, parts: PickedFile[], maxFileBytes: number): string | null {
  if (file.sizeBytes === 0) return i18n.t('errors.file_empty');
  if (file.sizeBytes > maxFileBytes) return i18n.t('errors.file_too_large');
  if (parts.length > MAX_PART_COUNT || sumBy(parts, (part) => part.sizeBytes) > maxFileBytes)
    return i18n.t('uploads.photos.tooMany');
  return null;
}

/** Gives each file its own draft, except that all images share one. */
export function addPickedFiles(
  previousDrafts: Draft[],
  pickedFiles: PickedFile[],
  { maxFileBytes, kind, photosName }: DraftOptions,
): { drafts: Draft[]; rejectedFiles: RejectedFile[] } {
  let drafts = previousDrafts;
  const rejectedFiles: RejectedFile[] = [];
  for (const file of pickedFiles) {
    const isPhoto = file.mimeType.startsWith('image/');
    const photosDraft = isPhoto ? drafts.find(({ source }) => source === 'photos') : undefined;
    const files = [...(photosDraft?.files ?? []), file];
    const message = findRejection(file, files, maxFileBytes);
    if (message) {
      rejectedFiles.push({ name: file.name, message });
    } else if (photosDraft) {
      drafts = drafts.map((draft) => (draft === photosDraft ? { ...draft, files } : draft));
    } else {
      const source = isPhoto ? 'photos' : 'file';
      const name = isPhoto ? photosName : file.name.slice(-MAX_FILE_NAME_LENGTH);
      drafts = [...drafts, createDraft({ source, name, files, kind: kind ?? guessKind(file) })];
    }
  }
  return { drafts, rejectedFiles };
}

export function getMimeType({ files }: Draft): string {
  return files[0]?.mimeType ?? 'text/plain';
}

export function listNewUploads(drafts: Draft[]): Omit<NewUpload, 'id'>[] {
  return drafts
    .flatMap((draft) =>
      draft.isCombined || draft.files.length === 1
        ? draft
        : draft.files.map((file, index) => ({
            ...draft,
            name: `${draft.name} (${index + 1})`,
            files: [file],
          })),
    )
    .map((draft) => ({
      kind: draft.kind,
      fileName: draft.name,
      mimeType: getMimeType(draft),
      content: draft.source === 'note' ? draft.text : draft.files,
    }));
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return i18n.t('uploads.kilobytes', { size: kilobytes });
  return i18n.t('uploads.megabytes', { size: (kilobytes / 1024).toFixed(1) });
}
