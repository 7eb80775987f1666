import { getShare } from '../../../collections';
import { getSpecificity, isEnglishWord } from '../../../retrieval/englishFrequency';
import { countInformativeWords } from '../analysis/informativeness';
import type { Line } from '../analysis/lines';
import { countUses, type WordUsage } from '../analysis/wordUsage';
import { classifyTaggedWording, tagPhrase } from '../analysis/wording';
import { tagText } from '../text/tokenPattern';
import { isEverydayTerm, isTechnicalTerm } from '../text/wordFrequency';
import { getContentStems, getHeadStem, getStems } from '../text/words';
import { getShape, listThresholds } from './featureValues';
import type { Features } from './linearModel';

const PLAIN_WORD = /^[("“]?[\p{L}'’-]+[)"”]?[.,;:]?$/u;

/** `front` is the front of a card, or the answer to a question. */
export function getFrontFeatures(front: string, usage: WordUsage): Features {
  const stems = getStems(front);
  const [firstStem = ''] = stems;
  const head = getHeadStem(front);
  const tags = tagText(`the ${front.toLowerCase()}`)
    .tokens.slice(1)
    .map(({ tag }) => tag);
  return {
    frontHead: head,
    frontSuffix: head.slice(-3),
    frontOpening: firstStem,
    frontTags: tags.join(' '),
    frontFirstTag: tags[0],
    frontLastTag: tags.at(-1),
    frontTag: [...new Set(tags)],
    frontShape: getShape(front),
    frontWordCount: listThresholds(stems.length, [2, 3, 4, 5]),
    frontLength: listThresholds(front.length, [3, 5, 8, 12, 20, 30]),
    frontSpecificity: listThresholds(
      Math.max(...stems.map(getSpecificity)),
      [0.5, 0.6, 0.7, 0.8, 0.9, 1],
    ),
    headSpecificity: listThresholds(getSpecificity(head), [0.5, 0.7, 0.9, 1]),
    openingSpecificity: listThresholds(getSpecificity(firstStem), [0.5, 0.7, 0.9, 1]),
    isFrontPlural: /[^s]s$/.test(front),
    hasUnknownFrontWord: !stems.every(isEnglishWord),
    headCount: listThresholds(countUses(usage, [head]), [2, 3, 5, 10, 20, 40]),
    rarestWordCount: listThresholds(
      Math.min(...stems.map((stem) => countUses(usage, [stem]))),
      [2, 3, 5, 10, 20],
    ),
  };
}

function getContinuation({ children, next }: Line): string {
  if (children.length > 0) return 'bullets';
  return /^\p{Ll}/u.test(next?.text ?? '') ? 'lowerCase' : 'none';
}

/** `back` is the back of a card, or the clue of a question. `line` holds it. */
export function getBackFeatures(
  front: string,
  back: string,
  line: Line,
  usage: WordUsage,
): Features {
  const taggedBack = tagPhrase(back);
  const tags = taggedBack.tokens.map(({ tag }) => tag);
  const words = back.split(' ');
  const frontStems = getStems(front);
  const stems = getContentStems(back);
  const newStems = stems.filter((stem) => !frontStems.includes(stem));
  const centrality =
    newStems.reduce((sum, stem) => sum + Math.log2(countUses(usage, [stem]) || 1), 0) /
    (newStems.length || 1);
  const tokenWords = taggedBack.tokens.map(({ text }) => text.toLowerCase().replace(/\d+/g, '0'));
  return {
    wording: classifyTaggedWording(taggedBack),
    backOpening: tokenWords[0],
    backFirstStem: stems[0],
    backOpeningTags: [1, 2, 3].map((count) => tags.slice(0, count).join(' ')),
    backLastTag: tags.at(-1),
    backLastWord: tokenWords.at(-1),
    // The bullets or the line below may complete a text that has no period.
    openEnding:
      line.text.endsWith(back) &&
      !back.endsWith('.') &&
      `${tags.at(-1) ?? ''} ${getContinuation(line)}`,
    backTag: [...new Set(tags)],
    backTagPair: [...new Set(tags.slice(1).map((tag, index) => `${tags[index] ?? ''} ${tag}`))],
    backWord: [...new Set(tokenWords)].filter((word) => !frontStems.includes(word)),
    backWordCount: listThresholds(words.length, [3, 4, 5, 6, 8, 10, 13, 17, 22, 30, 40, 50]),
    informativeWordCount: listThresholds(
      countInformativeWords({ term: front, text: back }),
      [2, 3, 4, 5, 6, 8, 11, 15],
    ),
    nameShare: listThresholds(
      getShare(tags, (tag) => tag === 'PROPN'),
      [0.01, 0.1, 0.2, 0.4],
    ),
    numberShare: listThresholds(
      getShare(words, (word) => /\d/.test(word)),
      [0.01, 0.1, 0.25, 0.5],
    ),
    symbolShare: listThresholds(
      getShare(words, (word) => !PLAIN_WORD.test(word)),
      [0.01, 0.1, 0.2, 0.4],
    ),
    unknownShare: listThresholds(
      getShare(stems, (stem) => !isEnglishWord(stem)),
      [0.01, 0.15, 0.3],
    ),
    technicalShare: listThresholds(getShare(stems, isTechnicalTerm), [0.1, 0.25, 0.5]),
    everydayShare: listThresholds(getShare(stems, isEverydayTerm), [0.4, 0.6, 0.8, 1]),
    frontShare: listThresholds(
      getShare(frontStems, (stem) => stems.includes(stem)),
      [0.1, 0.6],
    ),
    centrality: listThresholds(centrality, [0.5, 1, 1.5, 2, 2.5, 3, 4]),
    opensWithFrontHead: stems.slice(0, 2).includes(getHeadStem(front)),
    hasSeveralSentences: /\. \p{Lu}/u.test(back),
    hasOpenParenthesis: back.split('(').length !== back.split(')').length,
    isBackCapitalized: /^\p{Lu}/u.test(back),
  };
}
