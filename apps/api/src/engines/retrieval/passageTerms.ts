import type { PassageContent } from '../../documents/passages';
import { extractTerms } from './terms';

/** Returns the distinct terms under which a passage is indexed. */
export function listPassageTerms({ heading, text }: PassageContent): string[] {
  return [...new Set(extractTerms(`${heading ?? ''}\n${text}`))];
}
