import { getShare } from '../../../collections';
import type { ConceptCandidate } from '../analysis/conceptCandidates';
import { isWeakEvidence } from '../analysis/definition';
import type { Fact } from '../analysis/facts';
import { isProse, type Line } from '../analysis/lines';
import type { MaterialText } from '../analysis/materialText';
import { isProperName } from '../analysis/salience';
import { listSignals } from '../analysis/signals';
import { countWords, getFirstWord, getStems, mentionsTerm } from '../text/words';
import { getMedium, getShape, listThresholds } from './featureValues';
import type { Features } from './linearModel';
import { getBackFeatures, getFrontFeatures } from './textFeatures';

const WORD_OR_SYMBOL = /\p{L}+|[^\s\p{L}]/gu;
const MAX_SIBLING_COUNT = 50;

function getLineFeatures(front: string, line: Line, { lines }: MaterialText): Features {
  const { type, depth, index, parent, children, next, row, passage, sentences } = line;
  const siblings = parent?.children.slice(0, MAX_SIBLING_COUNT) ?? [];
  const parentStems = getStems(parent?.text ?? '');
  return {
    lineType: isProse(line) ? 'prose' : type,
    location: passage.location?.kind,
    isSpeakerNote: line.isSpeakerNote,
    depth: listThresholds(depth, [11, 12, 13]),
    position: listThresholds(index / lines.length, [0.03, 0.1, 0.5, 0.9]),
    lineCount: listThresholds(lines.length, [30, 80, 200]),
    sentenceCount: listThresholds(sentences.length, [2, 4]),
    columnCount: listThresholds(row?.cells.length ?? 0, [3, 4]),
    childCount: listThresholds(children.length, [1, 3]),
    siblingCount: listThresholds(siblings.length, [2, 4, 8, 16]),
    siblingEntryShare: listThresholds(
      getShare(siblings, ({ entry }) => entry !== null),
      [0.2, 0.5, 0.8],
    ),
    isFirstChild: siblings[0] === line,
    nextType: next?.type,
    // A line that a slide or a PDF has broken continues in lower case.
    continuesInNextLine: /^\p{Ll}/u.test(next?.text ?? '') && /^\p{Lu}.*\p{L}$/u.test(line.text),
    parentType: parent?.type,
    parentWord: parentStems.slice(0, 8),
    parentWordCount: listThresholds(parentStems.length, [2, 4, 8]),
    parentShare: listThresholds(
      getShare(getStems(front), (stem) => parentStems.includes(stem)),
      [0.1, 0.9],
    ),
  };
}

function getSourceFeatures({ term, text, source }: ConceptCandidate): Features {
  const lowerCaseSource = source.toLowerCase();
  const offset = lowerCaseSource.indexOf(term.toLowerCase());
  const features = {
    endsWithPeriod: source.endsWith('.'),
    sourceShare: listThresholds((term.length + text.length) / source.length, [0.4, 0.6, 0.8, 0.95]),
  };
  if (offset < 0) return { ...features, isTermElsewhere: true };
  const before = lowerCaseSource.slice(0, offset).match(WORD_OR_SYMBOL) ?? [];
  const after = lowerCaseSource.slice(offset + term.length).match(WORD_OR_SYMBOL) ?? [];
  return {
    ...features,
    termOffset: listThresholds(before.length, [1, 2, 4, 10, 20]),
    wordBefore: before.slice(-1).join(' '),
    wordsBefore: before.slice(-2).join(' '),
    wordAfter: after.slice(0, 1).join(' '),
    wordsAfter: after.slice(0, 2).join(' '),
  };
}

function getSalienceFeatures(candidate: ConceptCandidate): Features {
  const { line, evidence, termProbability = 0, salience } = candidate;
  const { mentionLines, definitions, relatedDefinitions } = salience;
  const strongDefinitions = definitions.filter((other) => !isWeakEvidence(other.evidence));
  const probabilities = [0.003, 0.01, 0.03, 0.06, 0.1, 0.2, 0.35, 0.5, 0.7];
  return {
    termProbability: listThresholds(termProbability, probabilities),
    weakTermProbability: isWeakEvidence(evidence) && listThresholds(termProbability, probabilities),
    bestTermProbability: listThresholds(
      Math.max(...definitions.map((other) => other.termProbability ?? 0)),
      probabilities,
    ),
    isProperName: isProperName(candidate, salience),
    mentionCount: listThresholds(mentionLines.length, [1, 2, 3, 5, 8, 15, 30]),
    earlierMentionCount: listThresholds(
      mentionLines.filter(({ index, type }) => index < line.index && type !== 'heading').length,
      [1, 2, 4, 8],
    ),
    nearbyMentionCount: listThresholds(
      mentionLines.filter(({ index }) => Math.abs(index - line.index) <= 2).length,
      [2, 3, 5],
    ),
    definitionCount: listThresholds(definitions.length, [2, 3, 5, 9]),
    strongDefinitionCount: listThresholds(
      new Set(strongDefinitions.map(({ source }) => source)).size,
      [1, 2, 3],
    ),
    otherEvidence: [...new Set(definitions.map((other) => other.evidence))].filter(
      (other) => other !== evidence,
    ),
    relatedCount: listThresholds(relatedDefinitions.length, [2, 4, 8]),
  };
}

export function getConceptFeatures(candidate: ConceptCandidate, material: MaterialText): Features {
  const { term, alias, text, form, evidence, elaboration, line } = candidate;
  const signals = listSignals(candidate);
  const medium = getMedium(line, material.style);
  return {
    kind: [evidence, `${evidence} ${medium}`, `${evidence} ${form}`],
    signal: signals,
    signalByEvidence: signals.map((signal) => `${evidence} ${signal}`),
    signalByMedium: signals.map((signal) => `${medium} ${signal}`),
    aliasShape: alias && getShape(alias),
    elaborationOpening: elaboration && getFirstWord(elaboration),
    elaborationWordCount: listThresholds(elaboration ? countWords(elaboration) : 0, [1, 6, 10, 18]),
    elaborationHasTerm: mentionsTerm(elaboration ?? '', term),
    ...getFrontFeatures(term, material.usage),
    ...getBackFeatures(term, text, line, material.usage),
    ...getSourceFeatures(candidate),
    ...getSalienceFeatures(candidate),
    ...getLineFeatures(term, line, material),
  };
}

export function getFactFeatures(
  { kind, prompt, answers, line }: Fact,
  material: MaterialText,
): Features {
  const label = line.entry?.label ?? line.text;
  return {
    kind: [kind, `${kind} ${line.type}`],
    isRepeatedLabel: material.style.repeatedLabels.has(label),
    promptWord: getStems(prompt),
    answerCount: listThresholds(answers.length, [2, 3, 4, 6]),
    ...getFrontFeatures(prompt, material.usage),
    ...getBackFeatures(prompt, answers.join('; '), line, material.usage),
    ...getLineFeatures(prompt, line, material),
  };
}
