import type { Evidence } from './definition';
import { SIGNALS, type Candidate } from './signals';

/** A candidate meets a requirement if it has every signal of one of its rows. */
type Requirement = (keyof typeof SIGNALS)[][];

/** The weaker the evidence that a text is a definition, the more its term must stand out. */
const REQUIREMENTS: Record<Evidence, Requirement> = {
  explicit: [[]],
  description: [
    ['bold'],
    ['boldModifier'],
    ['inHeading'],
    ['eventOrTheory'],
    ['plainWriting', 'compound'],
    ['plainWriting', 'technical', 'commonNoun'],
    ['plainWriting', 'indefinite', 'frequent'],
    ['plainWriting', 'classifying', 'generic', 'commonNoun'],
    ['plainWriting', 'frequent', 'uncommon', 'generic', 'commonNoun'],
    ['spoken', 'frequent', 'specific', 'commonNoun'],
    ['phrase', 'repeated', 'compound', 'generic', 'commonNoun'],
    ['phrase', 'repeated', 'technical', 'commonNoun'],
    ['genus', 'generic', 'commonNoun'],
    ['differentia', 'specific', 'commonNoun'],
  ],
  naming: [
    ['bold'],
    ['eventOrTheory'],
    ['plainWriting', 'repeated'],
    ['plainWriting', 'commonNoun'],
    ['phrase', 'specific', 'commonNoun'],
    ['endsSentence', 'specific', 'commonNoun'],
    ['frequent', 'technical', 'commonNoun'],
  ],
  aside: [
    ['boldHere'],
    ['bold', 'specific'],
    ['inHeading', 'specific'],
    ['eventOrTheory'],
    ['genus', 'specific', 'commonNoun'],
    ['genus', 'relativeClause', 'frequent'],
    ['differentia', 'technical', 'commonNoun'],
    ['firstMention', 'frequent', 'specific', 'commonNoun'],
    ['plainWriting', 'prose', 'recurring', 'specific', 'commonNoun'],
  ],
  label: [
    ['inHeading'],
    ['eventOrTheory'],
    ['contrasted'],
    ['technical', 'recurring'],
    ['technical', 'listMember'],
    ['technical', 'noOwnSubject'],
    ['uncommon', 'noOwnSubject', 'repeated'],
    ['nounPhrase', 'compound'],
    ['nounPhrase', 'frequent'],
    ['predicate', 'compound', 'boldAnywhere'],
    ['predicate', 'hasContext', 'recurring'],
  ],
  subject: [
    ['bold', 'nominal'],
    ['boldModifier'],
    ['eventOrTheory', 'uncommon'],
    ['opensOwnSection', 'repeated', 'plainWriting'],
    ['opensOwnSection', 'repeated', 'compound'],
    ['bullet', 'inHeading', 'compound'],
    ['plainWriting', 'recurring', 'contrasted', 'generic', 'commonNoun'],
    ['plainWriting', 'relativeClause', 'firstMention', 'repeated', 'specific', 'commonNoun'],
    ['plainWriting', 'relativeClause', 'firstMention', 'technical', 'compound', 'commonNoun'],
    ['glossary', 'brief', 'opensGeneralFact', 'firstMention', 'technical'],
  ],
  topic: [
    ['eventOrTheory'],
    ['contrasted'],
    ['tableRow', 'compound'],
    ['tableRow', 'technical', 'plainWriting'],
    ['bullet', 'technical', 'boldAnywhere'],
    ['bullet', 'technical', 'glossary', 'brief'],
    ['plainWriting', 'opensOwnSection', 'inBodyText', 'technical', 'commonNoun'],
  ],
  mention: [['boldKeyTerms', 'boldHere', 'prose', 'inSentence', 'nominal']],
};

/** "Work" is a term only where the material sets out to define it. */
const VAGUE_TERM_REQUIREMENT: Requirement = [
  ['explicit', 'glossary', 'noOwnSubject'],
  ['explicit', 'inSentence', 'prose'],
  ['inSentence', 'bold'],
  ['inSentence', 'inHeading'],
  ['dictionaryForm'],
  ['genus', 'generic', 'frequent', 'opensGeneralFact'],
  ['nounPhrase', 'frequent', 'differentia'],
];
const EVALUATION_POINT_REQUIREMENT: Requirement = [['frequent'], ['technical']];

function meetsRequirement(candidate: Candidate, requirement: Requirement): boolean {
  return requirement.some((row) => row.every((signal) => SIGNALS[signal](candidate)));
}

export function definesKeyTerm(candidate: Candidate): boolean {
  return (
    meetsRequirement(candidate, REQUIREMENTS[candidate.evidence]) &&
    (!SIGNALS.vague(candidate) || meetsRequirement(candidate, VAGUE_TERM_REQUIREMENT)) &&
    (!SIGNALS.evaluationPoint(candidate) ||
      meetsRequirement(candidate, EVALUATION_POINT_REQUIREMENT))
  );
}
