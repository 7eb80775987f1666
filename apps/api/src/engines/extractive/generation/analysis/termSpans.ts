import type { TaggedText } from '../text/tokenPattern';
import type { Token } from '../text/tokens';
import { singularize } from '../text/words';

const MAX_TOKEN_COUNT = 4;
const HEAD_TAGS = new Set(['NOUN', 'PROPN', 'BOLD', 'GERUND']);
const MODIFIER_TAGS = new Set([...HEAD_TAGS, 'ADJ', 'PAST', 'POSSESSIVE']);

/** Consecutive tokens that could name a concept: "basalt", "flood basalt", "law of superposition". */
export interface TermSpan {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  term: string;
  /** The tokens in lower case and in the singular. */
  key: string;
}

function canContinue(tokens: Token[], index: number): boolean {
  const { tag = '', text } = tokens[index] ?? {};
  return MODIFIER_TAGS.has(tag) || (text === 'of' && HEAD_TAGS.has(tokens[index - 1]?.tag ?? ''));
}

/** Lists overlapping spans too, since only the term model can tell where a term starts. */
export function listTermSpans({ text, tokens }: TaggedText): TermSpan[] {
  const stems = tokens.map((token) => singularize(token.text.toLowerCase()));
  const spans: TermSpan[] = [];
  for (const [startIndex, { tag, start }] of tokens.entries()) {
    if (!MODIFIER_TAGS.has(tag)) continue;
    const limit = startIndex + MAX_TOKEN_COUNT;
    for (let index = startIndex; index < limit && canContinue(tokens, index); index += 1) {
      if (!HEAD_TAGS.has(tokens[index]?.tag ?? '')) continue;
      const endIndex = index + 1;
      spans.push({
        startIndex,
        endIndex,
        term: text.slice(start, tokens[index]?.end),
        key: stems.slice(startIndex, endIndex).join(' '),
      });
    }
  }
  return spans;
}
