import type { Citation, Passage } from './studyEngine';

const MAX_SNIPPET_LENGTH = 400;

function normalizeWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Cuts at a word boundary and adds no ellipsis, so that the result stays a verbatim quotation. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const boundaryIndex = text.lastIndexOf(' ', maxLength);
  if (boundaryIndex > 0) return text.slice(0, boundaryIndex);
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}

export function createCitation(passage: Passage, snippet: string): Citation {
  return {
    materialId: passage.materialId,
    passageId: passage.id,
    location: passage.location,
    snippet: truncateAtWord(normalizeWhitespace(snippet), MAX_SNIPPET_LENGTH),
  };
}

/** Returns a predicate that is true when a citation's snippet occurs in the passage it names. */
export function createCitationValidator(passages: Passage[]): (citation: Citation) => boolean {
  const passagesById = new Map(passages.map((passage) => [passage.id, passage]));
  const normalizedTexts = new Map<string, string>();
  return ({ materialId, passageId, snippet }) => {
    const passage = passagesById.get(passageId);
    if (passage?.materialId !== materialId || snippet === '') return false;
    // A long table is one passage, and each of its rows may cite it.
    const text =
      normalizedTexts.get(passageId) ??
      normalizeWhitespace(`${passage.heading ?? ''} ${passage.text}`);
    normalizedTexts.set(passageId, text);
    return text.includes(snippet);
  };
}
