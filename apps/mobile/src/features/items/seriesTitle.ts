import { MAX_TITLE_LENGTH } from './itemFieldSchemas';

/** Two digits at most, so that a year or a course number is not continued. */
const TRAILING_NUMBER = /^(.*[a-z#] ?)(\d{1,2})$/i;

/** "Quiz" gives "Quiz 1", "Quiz 2" and so on. "Quiz 3" continues from 3. */
export function getSeriesTitle(title: string, index: number): string {
  const [, prefix = `${title} `, firstNumber = '1'] = TRAILING_NUMBER.exec(title) ?? [];
  const suffix = String(Number(firstNumber) + index).padStart(firstNumber.length, '0');
  return prefix.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix;
}
