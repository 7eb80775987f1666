import { truncateAtWord } from './citations';

const MAX_TITLE_LENGTH = 80;
const FILE_EXTENSION = /\.[a-z][a-z\d]{1,3}$/i;

export function truncateTitle(title: string): string {
  return truncateAtWord(title, MAX_TITLE_LENGTH);
}

function formatFileName(fileName: string): string {
  const words = fileName
    .replace(FILE_EXTENSION, '')
    .replace(/[\s_-]+/g, ' ')
    .trim();
  return words === '' ? fileName : words.charAt(0).toUpperCase() + words.slice(1);
}

/** `firstHeading` is the heading that the material starts with, if it does. */
export function getMaterialTitle(fileName: string, firstHeading: string | null): string {
  return truncateTitle(firstHeading ?? formatFileName(fileName));
}
