import type { Block } from '../../../documents/blocks';
import { extractSearchTerms, listBoldTerms } from '../../retrieval/passageTerms';
import type { Passage } from '../../studyEngine';
import { splitBlock, type Segment } from './segments';

/** Excludes the single letters and marks of a diagram. */
const HAS_CONTENT = /[\p{L}\p{N}].*[\p{L}\p{N}]/u;
/** A task repeats a question's words without answering it. */
const TASK =
  /^(Analyze|Compare and contrast|Define|Describe|Differentiate|Discuss|Distinguish|Explain|Summarize)\b|\b[Yy]ou (will|should)( now)? be able to:/;
/** A promise to explain something later. */
const FORWARD_REFERENCE = /^We( will|['’]ll) (shortly|soon|later|come back|return|talk about)\b/;
const OBJECTIVES_HEADING = /^learning objectives/i;
const LABEL = /^(\D.{1,40}?)(?::| [-–—=|]) /;

/** A segment in its passage: the unit of an answer. */
export interface Sentence extends Segment {
  passage: Passage;
  block: Block;
  /** All sentences of the passage. This one is at `index`. */
  siblings: Sentence[];
  index: number;
  terms: string[];
  headingTerms: string[];
  boldTerms: string[];
  /** "Office hours" in "Office hours: Monday at 2". */
  label: string | null;
}

function canAnswer({ text }: Segment, { heading }: Passage): boolean {
  // A section's first paragraphs often follow its objectives without a heading of their own.
  const isObjective =
    TASK.test(text) || (OBJECTIVES_HEADING.test(heading ?? '') && /[\p{L};]$/u.test(text));
  return HAS_CONTENT.test(text) && !isObjective && !FORWARD_REFERENCE.test(text);
}

export function splitIntoSentences(passage: Passage): Sentence[] {
  const headingTerms = extractSearchTerms(passage.heading ?? '');
  const siblings: Sentence[] = [];
  for (const block of passage.blocks) {
    const segments = splitBlock(block).filter((segment) => canAnswer(segment, passage));
    for (const segment of segments) {
      const headers = segment.cells?.map(({ header }) => header) ?? [];
      siblings.push({
        ...segment,
        passage,
        block,
        siblings,
        index: siblings.length,
        terms: extractSearchTerms([segment.text, ...headers].join(' ')),
        headingTerms,
        // A term is bold where it first occurs.
        boldTerms: listBoldTerms(block).filter(
          (term) => segments.find(({ text }) => text.includes(term)) === segment,
        ),
        label: LABEL.exec(segment.text)?.[1] ?? null,
      });
    }
  }
  return siblings;
}
