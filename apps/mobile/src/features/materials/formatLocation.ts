import type { SourceLocation } from '../../api/generatedApi';
import { i18n } from '../../i18n/i18n';
import { joinDetails } from '../../i18n/joinDetails';

/** Leaves room for the location, which would otherwise be the part that is cut off. */
const MAX_NAME_LENGTH = 22;

/** "0:07", "47:12" or "1:02:03". */
export function formatTimestamp(positionSec: number): string {
  const clockTime = new Date(positionSec * 1000).toISOString().slice(11, 19);
  return clockTime.replace(/^(00:)?0?/, '');
}

/** "page 4", "slide 12" or "47:12". A format without pages has no location, which gives "". */
export function formatLocation(location: SourceLocation | null): string {
  if (!location) return '';
  const { kind, value } = location;
  return kind === 'time' ? formatTimestamp(value) : i18n.t(`materials.location.${kind}`, { value });
}

function shortenName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_NAME_LENGTH) return name;
  return `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…`;
}

/** "Transport.pptx · slide 12". */
export function formatSource(fileName: string, location: SourceLocation | null): string {
  return location ? joinDetails(shortenName(fileName), formatLocation(location)) : fileName;
}
