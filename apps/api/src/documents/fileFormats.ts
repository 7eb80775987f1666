/** The accepted formats, by file name extension. */
export const FILE_FORMATS = {
  pdf: { category: 'document', mimeType: 'application/pdf' },
  docx: {
    category: 'document',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
  pptx: {
    category: 'document',
    mimeType: 'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  },
  txt: { category: 'document', mimeType: 'text/plain' },
  jpg: { category: 'image', mimeType: 'image/jpeg' },
  png: { category: 'image', mimeType: 'image/png' },
  aac: { category: 'audio', mimeType: 'audio/aac' },
  m4a: { category: 'audio', mimeType: 'audio/mp4' },
  mp3: { category: 'audio', mimeType: 'audio/mpeg' },
  wav: { category: 'audio', mimeType: 'audio/wav' },
} as const;

export type FileFormat = keyof typeof FILE_FORMATS;
