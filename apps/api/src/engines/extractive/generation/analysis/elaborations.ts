import { isAssertion, isSelfContained } from '../text/filters';
import { isEverydayTerm } from '../text/wordFrequency';
import { getWordOverlap, mentionsTerm } from '../text/words';
import { isWeakEvidence, type Definition } from './definition';
import { countInformativeWords, isBareNaming, isNounPhrase, isSideRemark } from './informativeness';
import { rankDefinitions } from './ranking';
import { isBoldIntroduction } from './salience';

/** How many lines away a candidate may be and still complete a definition. */
const MAX_DISTANCES = { strongEvidence: 12, weakEvidence: 4 };
const MIN_WORD_COUNT = 3;
/** A phrase with this many informative words needs no second sentence. */
const COMPLETE_WORD_COUNT = 10;
const MAX_ELABORATED_LENGTH = 390;
const MAX_WORD_OVERLAP = 0.35;
/** A sentence is about a term that starts within this many characters. */
const MAX_SUBJECT_OFFSET = 20;
const DEMONSTRATIVE_OPENING = /^(?:This|These) /;
const RESTATEMENT = /^(?:In other words|That is|Specifically|Simply put|Put simply|In essence),/;

function canElaborate(best: Definition, candidate: Definition): boolean {
  const { term, text, form, evidence, source, line } = candidate;
  const isOneSentence = text.length <= source.length && !line.row;
  const isAboutTerm =
    form === 'phrase'
      ? evidence === 'explicit' ||
        (isNounPhrase(candidate) && (evidence !== 'aside' || isBoldIntroduction(candidate)))
      : isBoldIntroduction(candidate) || text.indexOf(term) <= MAX_SUBJECT_OFFSET;
  const maxDistance = MAX_DISTANCES[isWeakEvidence(evidence) ? 'weakEvidence' : 'strongEvidence'];
  return (
    source !== best.source &&
    isOneSentence &&
    isAboutTerm &&
    !isSideRemark(candidate) &&
    !isBareNaming(text) &&
    Math.abs(line.index - best.line.index) <= maxDistance
  );
}

/** Returns the next sentence if it restates the definition, names the term, or explains a mere mention. */
function readNextSentence({ term, source, evidence, line }: Definition): string {
  const { sentences, boldTerms } = line;
  const index = sentences.findIndex((sentence) => sentence.source === source);
  const next = index < 0 ? undefined : sentences[index + 1];
  if (!next) return '';
  const needsExplanation =
    evidence === 'mention' && (boldTerms.includes(term) || DEMONSTRATIVE_OPENING.test(next.text));
  if (needsExplanation && isAssertion(next.text)) return next.text;
  const isRelated =
    RESTATEMENT.test(next.source) || (!isEverydayTerm(term) && mentionsTerm(next.text, term));
  return isRelated && isSelfContained(next.text) ? next.text : '';
}

/** A short or indirect definition is completed by the best nearby sentence about its term. */
export function findElaboration(
  best: Definition,
  candidates: Definition[],
  isSpoken: boolean,
): string | undefined {
  if (best.form === 'phrase' && countInformativeWords(best) >= COMPLETE_WORD_COUNT)
    return undefined;
  const additions = rankDefinitions(
    candidates.filter(
      (candidate) =>
        !(isSpoken && isWeakEvidence(candidate.evidence)) && canElaborate(best, candidate),
    ),
  );
  const texts = [
    best.elaboration ?? '',
    ...additions.map(({ text }) => text),
    isSpoken ? '' : readNextSentence(best),
  ];
  return texts.find(
    (text) =>
      best.text.length + text.length <= MAX_ELABORATED_LENGTH &&
      countInformativeWords({ term: best.term, text }) >= MIN_WORD_COUNT &&
      !best.text.includes(text) &&
      getWordOverlap(text, best.text) <= MAX_WORD_OVERLAP,
  );
}
