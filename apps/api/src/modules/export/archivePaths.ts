/** In code points. At 4 bytes each, a name stays below the 255 bytes that file systems allow. */
const MAX_NAME_LENGTH = 60;
const RESERVED_CHARACTERS = /[\\/:*?"<>|\p{Cc}\p{Bidi_Control}]/gu;
const WINDOWS_DEVICE_NAME = /^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/i;

/** Makes a student's name for something one path segment that every system can create. */
function sanitizeName(name: string): string {
  const shortName = Array.from(name.normalize()).slice(0, MAX_NAME_LENGTH).join('');
  const safeName = shortName
    .replace(RESERVED_CHARACTERS, '_')
    .replace(/^[.\s]+|[.\s]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '_');
  return safeName === '' ? '_' : safeName;
}

export type AllocatePath = (names: string[], extension: string) => string;

/** The returned function numbers a path that would collide, also on a case-insensitive system. */
export function createPathAllocator(): AllocatePath {
  const usedPaths = new Set<string>();
  return (names, extension) => {
    const stem = names.map(sanitizeName).join('/');
    let path = `${stem}.${extension}`;
    for (let copyNumber = 2; usedPaths.has(path.toLowerCase()); copyNumber += 1) {
      path = `${stem} (${copyNumber}).${extension}`;
    }
    usedPaths.add(path.toLowerCase());
    return path;
  };
}
