import iconv from 'iconv-lite';
import { detect } from 'jschardet';

/** Returns null for binary data. */
export function detectEncoding(bytes: Uint8Array): string | null {
  // iconv-lite has no label for UTF-8 with a byte order mark, and removes the mark by itself.
  const encoding = detect(bytes).encoding?.replace(/-SIG$/i, '');
  return encoding && iconv.encodingExists(encoding) ? encoding : null;
}

export function decodeText(bytes: Uint8Array): string {
  return iconv.decode(bytes, detectEncoding(bytes) ?? 'utf8');
}
