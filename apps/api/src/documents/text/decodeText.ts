import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';

function detectEncoding(bytes: Uint8Array): string | null {
  // jschardet takes text that starts with "BM" or "MZ", such as "BME 210", for a binary file.
  if (isUtf8(bytes) && !bytes.includes(0)) return 'UTF-8';
  const { encoding } = detect(bytes);
  // iconv-lite lacks the first of these labels, and reads the second as little-endian.
  if (encoding === 'UTF-8-SIG') return 'UTF-8';
  return encoding === 'UTF-16' && bytes[0] === 0xfe ? 'UTF-16BE' : encoding;
}

/** Returns null if `bytes` are in no text encoding. */
export function decodeText(bytes: Uint8Array): string | null {
  const encoding = detectEncoding(bytes);
  return encoding && iconv.encodingExists(encoding) ? iconv.decode(bytes, encoding) : null;
}
