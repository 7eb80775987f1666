import { getSpecificity } from '../../../retrieval/englishFrequency';
import type { SentenceContext } from '../analysis/sentenceContext';
import type { TermSpan } from '../analysis/termSpans';
import { countUses, type WordUsage } from '../analysis/wordUsage';
import { FUNCTION_WORDS } from '../text/vocabulary';
import { getFirstWord, getTermKey } from '../text/words';
import { getShape, listThresholds } from './featureValues';
import type { Features } from './linearModel';

const CUE_DISTANCE = 6;

/** What all spans of one sentence have in common. */
export interface SentenceProfile {
  sentence: SentenceContext;
  /** In lower case. */
  words: string[];
  tags: string[];
  /** The word if it is a function word or punctuation, or else its tag. */
  skeleton: string[];
  distinctTags: string[];
  specificities: number[];
  headingKey: string;
  laterKey: string;
}

export function profileSentence(sentence: SentenceContext): SentenceProfile {
  const words = sentence.tokens.map(({ text }) => text.toLowerCase());
  // The model is fitted on plain text.
  const tags = sentence.tokens.map(({ tag }) => (tag === 'BOLD' ? 'NOUN' : tag));
  return {
    sentence,
    words,
    tags,
    skeleton: words.map((word, index) => (FUNCTION_WORDS.has(word) ? word : (tags[index] ?? ''))),
    distinctTags: [...new Set(tags)],
    specificities: words.map(getSpecificity),
    headingKey: ` ${getTermKey(sentence.line.parent?.text ?? '')} `,
    laterKey: ` ${getTermKey(sentence.laterTexts.join(' '))} `,
  };
}

function joinRange(items: string[], startIndex: number, endIndex: number): string {
  return items.slice(Math.max(0, startIndex), endIndex).join(' ');
}

/** `earlierCount` is the number of earlier sentences that have the span. */
export function getTermFeatures(
  { startIndex: start, endIndex: end, term, key }: TermSpan,
  profile: SentenceProfile,
  usage: WordUsage,
  earlierCount: number,
): Features {
  const { sentence, words, tags, skeleton, distinctTags, specificities, headingKey, laterKey } =
    profile;
  const { text, tokens, line, earlierTexts, laterTexts } = sentence;
  const stems = key.split(/[ -]/);
  const head = stems.at(-1) ?? '';
  const useCount = countUses(usage, stems);
  const tokenCount = String(end - start);
  const earlierBucket = String(Math.min(earlierCount, 3));
  const useBucket = String(Math.min(Math.floor(Math.log2(useCount || 1)), 4));
  const isSubject = start === 0 || (start === 1 && tags[0] === 'DET');
  const paddedKey = ` ${key} `;
  const headingMatch = headingKey === paddedKey ? 'whole' : String(headingKey.includes(paddedKey));

  return {
    termTags: joinRange(tags, start, end),
    termShape: `${start === 0 ? '^' : ''}${getShape(term)}`,
    head,
    headSuffix: head.slice(-3),
    modifier: stems.length > 1 ? stems[0] : undefined,
    isPlural: term.endsWith('s'),
    isQuoted: /["“]/.test(text.charAt((tokens[start]?.start ?? 0) - 1)),
    specificity: `${tokenCount} ${Math.max(...specificities.slice(start, end)).toFixed(1)}`,
    headSpecificity: specificities[end - 1]?.toFixed(1),

    usage: `${tokenCount} ${earlierBucket} ${useBucket}`,
    earlierCount: listThresholds(earlierCount, [1, 2, 4, 8, 16]),
    headCount: stems.length > 1 && listThresholds(usage.stemCounts.get(head) ?? 0, [2, 4, 8, 16]),
    // A phrase that nearly always has the same neighbor is a part of a longer term.
    isBoundLeft:
      useCount > 1 && countUses(usage, [words[start - 1] ?? '', ...stems]) > useCount / 2,
    isBoundRight: useCount > 1 && countUses(usage, [...stems, words[end] ?? '']) > useCount / 2,
    heading: `${headingMatch} ${earlierBucket}`,
    recursNearby: `${String(laterKey.includes(paddedKey))} ${earlierBucket}`,

    wordBefore: joinRange(words, start - 1, start),
    wordsBefore: joinRange(words, start - 2, start),
    skeletonBefore: joinRange(skeleton, start - 3, start),
    wordAfter: joinRange(words, end, end + 1),
    wordsAfter: joinRange(words, end, end + 2),
    skeletonAfter: joinRange(skeleton, end, end + 3),
    tagsAfter: joinRange(tags, end, end + 2),
    frame: `${joinRange(skeleton, start - 1, start)}_${joinRange(skeleton, end, end + 1)}`,
    noveltyBefore: `${earlierBucket} ${joinRange(tags, start - 1, start)}`,
    noveltyAfter: `${earlierBucket} ${joinRange(tags, end, end + 1)}`,
    cueBefore: words.slice(Math.max(0, start - CUE_DISTANCE), start),
    cueAfter: words.slice(end + 1, end + 1 + CUE_DISTANCE),
    subject: isSubject && `${earlierBucket} ${tokenCount}`,
    subjectVerb: isSubject && joinRange(skeleton, end, end + 2),
    offset: listThresholds(start, [2, 4, 8, 16]),
    remainder: listThresholds(words.length - end, [1, 3, 6, 10, 15, 25]),

    sentenceLength: listThresholds(words.length, [8, 12, 18, 26, 40]),
    sentenceOpening: words[0],
    sentenceTag: distinctTags,
    nextOpening: `${end === words.length ? '$' : ''}${getFirstWord(laterTexts[0] ?? '')}`,
    opensLine: earlierTexts.length === 0 && String(line.parent?.children[0] === line),
  };
}
