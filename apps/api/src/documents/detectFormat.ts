import { fileTypeFromBuffer } from 'file-type';
import { DocumentError } from './documentError';
import { FILE_FORMATS, type FileFormat } from './fileFormats';
import { detectEncoding } from './text/decodeText';

/** Android's recorder brands its .m4a files as generic MPEG-4. */
const FORMAT_ALIASES: Record<string, FileFormat> = { mp4: 'm4a', apng: 'png', ppsx: 'pptx' };
/** Office wraps an encrypted DOCX or PPTX in the container of a legacy .doc, in this stream. */
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

export async function detectFormat(bytes: Uint8Array): Promise<FileFormat> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? 'unknown';
  const format = FORMAT_ALIASES[extension] ?? extension;
  if (format in FILE_FORMATS) return format as FileFormat;

  // The byte order mark of UTF-16LE is also the signature of MPEG-1 Layer I audio.
  if (['unknown', 'mp1'].includes(format) && detectEncoding(bytes)) return 'txt';
  if (format === 'cfb' && Buffer.from(bytes).includes(ENCRYPTED_STREAM_NAME)) {
    throw new DocumentError('file_encrypted', 'The Office file requires a password');
  }
  throw new DocumentError(
    'file_unsupported',
    `File type ${format} is not one of ${Object.keys(FILE_FORMATS).join(', ')}`,
  );
}
