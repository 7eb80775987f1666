import type { Block } from '../../documents/blocks';
import type { PassageContent } from '../../documents/passages';
import { createAcronymTerm } from './acronyms';
import { IMPLIED_WORDS } from './syllabusPatterns';
import { extractTerms } from './terms';

const HYPHENATED_WORD = /\b(?:anti|co|mid|multi|non|post|pre|re|semi|sub)-\p{L}+|\bmake-ups?\b/giu;
/** A question about "the final" means the exam. */
const FINAL_BEFORE_GRADE = /\bfinal (?=(course |letter |total )?(grade|score|average))/gi;
/** The start of a sentence such as "A lysosome is the ...". */
const DEFINED_NAME =
  /(?<=^|[.\n] ?)\p{Lu}[\p{L} -]{1,40}?(?= (?:(?:is|are) (?:the|an?|defined)|refers to) |: )/gu;
/** Keeps the terms of an oversized passage within PostgreSQL's limit of 1 MB for a tsvector. */
const MAX_TERM_COUNT = 5000;

/** Returns the terms of `text` in order, followed by the other terms that should find it. */
export function extractSearchTerms(text: string): string[] {
  const impliedWords = IMPLIED_WORDS.flatMap(
    ({ word, pattern }) => text.match(pattern)?.map(() => word) ?? [],
  );
  const joinedWords = (text.match(HYPHENATED_WORD) ?? []).map((word) => word.replace('-', ''));
  return extractTerms(
    [text.replace(FINAL_BEFORE_GRADE, ''), ...impliedWords, ...joinedWords].join(' '),
  );
}

export function getSearchableText({ heading, text }: PassageContent): string {
  return heading === null ? text : `${heading}\n${text}`;
}

/** A fact in a heading, such as the meeting time, belongs only to the passage that starts with it. */
export function extractPassageTerms(passage: PassageContent): string[] {
  if (passage.blocks[0]?.type === 'heading') return extractSearchTerms(getSearchableText(passage));
  return [...extractTerms(passage.heading ?? ''), ...extractSearchTerms(passage.text)];
}

export function listBoldTerms(block: Block): string[] {
  return 'boldTerms' in block ? block.boldTerms : [];
}

/** Returns what a passage is about: its heading, its bold terms and the names that it defines. */
export function listEmphasizedNames({ heading, text, blocks }: PassageContent): string[] {
  return [heading ?? '', ...blocks.flatMap(listBoldTerms), ...(text.match(DEFINED_NAME) ?? [])];
}

/** Lets the index find the passage that explains a term among hundreds that mention it. */
export function markAsEmphasized(term: string): string {
  return `#${term}`;
}

/** Returns the distinct terms under which a passage is indexed. */
export function listPassageTerms(passage: PassageContent): string[] {
  const names = listEmphasizedNames(passage);
  const terms = new Set([
    ...extractPassageTerms(passage),
    ...names.flatMap(extractTerms).map(markAsEmphasized),
    ...names.flatMap((name) => createAcronymTerm(name) ?? []),
  ]);
  return [...terms].slice(0, MAX_TERM_COUNT);
}
