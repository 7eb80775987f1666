import { fileTypeFromBuffer } from 'file-type';
import { DocumentError } from './documentError';
import { FILE_FORMATS, type FileFormat } from './fileFormats';
import { decodeText } from './text/decodeText';

/** Android's recorder brands its .m4a files as generic MPEG-4. */
const FORMAT_ALIASES: Record<string, FileFormat> = { mp4: 'm4a', apng: 'png', ppsx: 'pptx' };
/** Office wraps an encrypted DOCX or PPTX in the container of a legacy .doc, in this stream. */
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

/** Text formats that would be read as their source code. */
const MARKUP_START = /^\s*(?:\{\\rtf|<!doctype html|<html|%PDF-)/i;
const SAMPLE_LENGTH = 1000;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

function isPlainText(bytes: Uint8Array): boolean {
  const sample = decodeText(bytes)?.slice(0, SAMPLE_LENGTH);
  if (sample === undefined || MARKUP_START.test(sample)) return false;
  const controlCharacters = sample.match(/(?!\s)\p{Cc}/gu) ?? [];
  return controlCharacters.length <= MAX_CONTROL_CHARACTER_SHARE * sample.length;
}

export async function detectFormat(bytes: Uint8Array): Promise<FileFormat> {
  const extension = (await fileTypeFromBuffer(bytes))?.ext ?? 'unknown';
  const format = FORMAT_ALIASES[extension] ?? extension;
  const isAccepted = format in FILE_FORMATS;
  // Notes can start with a short signature, such as "BM" (a bitmap) or "ID3" (MP3).
  if ((!isAccepted || format === 'mp3') && isPlainText(bytes)) return 'txt';
  if (isAccepted) return format as FileFormat;

  if (format === 'cfb' && Buffer.from(bytes).includes(ENCRYPTED_STREAM_NAME)) {
    throw new DocumentError('file_encrypted', 'The Office file requires a password');
  }
  throw new DocumentError(
    'file_unsupported',
    `File type ${format} is not one of ${Object.keys(FILE_FORMATS).join(', ')}`,
  );
}
