import { getShare } from '../../../collections';
import type { Clue } from '../questions/clues';
import { compareCategories, isConfusable } from '../questions/distractors';
import { listSharedRoots } from '../questions/giveaways';
import type { ChoiceTerm, QuizTerm } from '../questions/quizTerms';
import { BLANK } from '../text/blanks';
import {
  countWords,
  getContentStems,
  getFirstWord,
  getHeadStem,
  getWordOverlap,
  mentionsTerm,
} from '../text/words';
import { getMedium, listThresholds } from './featureValues';
import type { Features } from './linearModel';
import { getBackFeatures, getFrontFeatures } from './textFeatures';

const QUALITY_THRESHOLDS = [0.1, 0.4, 0.5, 0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9];

export function listQualityLevels(quality: number): string[] {
  return listThresholds(quality, QUALITY_THRESHOLDS);
}

function getBlankFeatures(text: string): Features {
  const [before = '', after, ...laterParts] = text.toLowerCase().split(BLANK);
  if (after === undefined) return {};
  const wordsBefore = before.match(/\S+/g) ?? [];
  const wordsAfter = after.match(/\S+/g) ?? [];
  return {
    hasSeveralBlanks: laterParts.length > 0,
    blankOffset: listThresholds(wordsBefore.length, [1, 2, 5, 12]),
    wordBeforeBlank: wordsBefore.slice(-1).join(' '),
    wordAfterBlank: wordsAfter.slice(0, 1).join(' '),
    wordsAfterBlank: wordsAfter.slice(0, 2).join(' '),
  };
}

/** The features that all formats of a question about `answer` share. */
export function getClueFeatures(answer: QuizTerm, clue: Clue): Features {
  const { term, alias, context, evidence, termKind, quality, line, material } = answer;
  const medium = getMedium(line, material.style);
  return {
    kind: [
      evidence,
      medium,
      clue.wording,
      `${evidence} ${clue.wording}`,
      `${medium} ${clue.wording}`,
    ],
    quality: listQualityLevels(quality),
    termProbability: listThresholds(answer.termProbability ?? 0, [0.01, 0.03, 0.1, 0.2, 0.35, 0.5]),
    termKind,
    hasAlias: alias !== undefined,
    hasContext: context !== undefined,
    hasElaboration: answer.elaboration !== undefined,
    isBold: line.boldTerms.includes(term),
    isEntry: line.entry !== null,
    sharedRootCount: listThresholds(listSharedRoots(clue.text, term).length, [1, 2]),
    hasModifierInClue:
      term.includes(' ') && listSharedRoots(clue.text, getFirstWord(term)).length > 0,
    ...getFrontFeatures(term, material.usage),
    ...getBackFeatures(term, clue.text, line, material.usage),
    ...getBlankFeatures(clue.text),
  };
}

export function getDistractorFeatures(
  answer: QuizTerm,
  distractors: ChoiceTerm[],
  format: string,
): Features {
  const countMatches = (isMatch: (distractor: ChoiceTerm) => boolean): string[] =>
    listThresholds(distractors.filter(isMatch).length, [1, 2, 3]).flatMap((count) => [
      count,
      `${format} ${count}`,
    ]);
  const getDistance = ({ line }: ChoiceTerm): number =>
    Math.abs((line?.index ?? Infinity) - answer.line.index);
  const overlaps = distractors.map(({ text }) => getWordOverlap(text, answer.text));
  const [genus] = getContentStems(answer.text);
  return {
    distractorCount: `${format} ${distractors.length}`,
    otherWordingDistractors: countMatches(({ clue }) => clue?.wording !== answer.clue?.wording),
    sameModifierDistractors: countMatches(
      ({ term }) => getFirstWord(term).slice(0, 6) === getFirstWord(answer.term).slice(0, 6),
    ),
    distractorKind: answer.termKind,
    poorDistractors: countMatches(({ quality }) => quality < 0.55),
    goodDistractors: countMatches(({ quality }) => quality >= 0.75),
    undefinedDistractors: countMatches(({ clue }) => !clue),
    confusableDistractors: countMatches((distractor) => isConfusable(answer, distractor)),
    sameCategoryDistractors: countMatches(
      (distractor) => compareCategories(answer, distractor) > 0,
    ),
    otherCategoryDistractors: countMatches(
      (distractor) => compareCategories(answer, distractor) < 0,
    ),
    sameHeadDistractors: countMatches(({ term }) => getHeadStem(term) === getHeadStem(answer.term)),
    sameGenusDistractors: countMatches(({ text }) => getContentStems(text)[0] === genus),
    sameLengthDistractors: countMatches(({ term }) => countWords(term) === countWords(answer.term)),
    sameRootDistractors: countMatches(({ term }) => listSharedRoots(answer.term, term).length > 0),
    siblingDistractors: countMatches(({ line }) => line?.parent === answer.line.parent),
    adjacentDistractors: countMatches((distractor) => getDistance(distractor) <= 3),
    distantDistractors: countMatches((distractor) => getDistance(distractor) > 30),
    distractorsInClue: countMatches(({ term }) => listSharedRoots(answer.text, term).length > 0),
    distractorsNamingAnswer: countMatches(({ text }) => mentionsTerm(text, answer.term)),
    maxOverlap: listThresholds(Math.max(...overlaps), [0.05, 0.1, 0.2, 0.3, 0.45]),
    overlapShare: listThresholds(
      getShare(overlaps, (overlap) => overlap > 0),
      [0.3, 0.6, 1],
    ),
  };
}
