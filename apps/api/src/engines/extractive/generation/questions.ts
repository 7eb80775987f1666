import type { GeneratedQuestion } from '../../studyEngine';
import { capitalize } from '../../titles';
import { MAX_SHORT_ANSWER_WORDS } from '../../validation/validateStudySet';
import { isWeakEvidence } from './analysis/definition';
import { countInformativeWords } from './analysis/informativeness';
import { citeFinding } from './analysis/lines';
import { spellsOutAcronym } from './analysis/terms';
import { formatStatement, formatTerm } from './cards';
import { DISTRACTOR_COUNT, selectDistractors, type DefinedTerm } from './distractors';
import type { ConceptItem, StudyItem } from './studyItems';
import { BLANK, maskTerm } from './text/blanks';
import { formatSentence } from './text/sentences';
import { countWords, getContentStems } from './text/words';

const MAX_CHOICE_LENGTH = 140;
const MIN_DISTRACTOR_COUNT = 2;
const MIN_TYPED_CLUE_WORDS = 5;
const ROOT_LENGTH = 6;
const NOTE_AFTER_BLANK = new RegExp(String.raw`(?<=${BLANK}) \([^)]*\)`, 'g');

type QuestionContent = Pick<GeneratedQuestion, 'kind' | 'prompt' | 'choices' | 'answer'> & {
  /** The most plausible wrong choice. The explanation gives its meaning too. */
  mainDistractor?: DefinedTerm;
};
type QuestionFormat = (
  concept: ConceptItem,
  sourceTerms: DefinedTerm[],
  classTerms: DefinedTerm[],
) => QuestionContent | null;
type FactItem = Exclude<StudyItem, ConceptItem>;

interface QuestionContext {
  /** The nearby items of the set's sources, which supply the wrong choices. */
  neighbors: StudyItem[];
  classTerms: DefinedTerm[];
  questionIndex: number;
}

function buildMultipleChoice(
  prompt: string,
  answer: string,
  distractors: string[],
): QuestionContent | null {
  if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
  const choices = [answer, ...distractors].map(capitalize);
  return { kind: 'mcq', prompt, choices, answer: capitalize(answer) };
}

function buildShortAnswer(prompt: string, answer: string): QuestionContent | null {
  const isTypable =
    countWords(answer) <= MAX_SHORT_ANSWER_WORDS && !/[/,;(]| (?:vs|and|or)\b/.test(answer);
  return isTypable ? { kind: 'short', prompt, choices: null, answer: capitalize(answer) } : null;
}

/** True if `text` has the root of every word of the term, or the name in "Boyle's law". */
function revealsTerm(text: string, term: string): boolean {
  const getRoots = (words: string): string[] =>
    getContentStems(words).map((stem) => stem.slice(0, ROOT_LENGTH));
  const textRoots = new Set(getRoots(text));
  return getRoots(term.replace(/['’]s? .*/, '')).every((root) => textRoots.has(root));
}

/** Returns a prompt whose answer is the term, or null if the definition gives the term away. */
function writeTermPrompt({ term, alias, context, text, form }: ConceptItem): string | null {
  const clue = maskTerm(maskTerm(text, term), alias ?? term).replace(NOTE_AFTER_BLANK, '');
  if (revealsTerm(clue, term)) return null;
  if (form === 'statement') return `Fill in the blank: ${formatSentence(clue)}`;
  if (clue.includes(BLANK)) return null;
  const subject = context ? `term from “${context}”` : 'term';
  const question = /^\d{4}$/.test(term)
    ? 'In which year did this happen?'
    : `Which ${subject} matches this description?`;
  return `${question}\n${formatSentence(clue)}`;
}

function isShortPhrase({ text, form }: DefinedTerm): boolean {
  return form === 'phrase' && text.length <= MAX_CHOICE_LENGTH;
}

const askToChooseTerm: QuestionFormat = (concept, sourceTerms, classTerms) => {
  const prompt = writeTermPrompt(concept);
  if (!prompt) return null;
  const distractors = selectDistractors(concept, sourceTerms, classTerms);
  const content = buildMultipleChoice(
    prompt,
    concept.term,
    distractors.map(({ term }) => term),
  );
  return content && { ...content, mainDistractor: distractors.find(isShortPhrase) };
};

const askToTypeTerm: QuestionFormat = (concept) => {
  // A synonym would be graded as wrong, and a loose description fits many answers.
  const hasOneAnswer =
    !concept.alias &&
    !isWeakEvidence(concept.evidence) &&
    countInformativeWords(concept) >= MIN_TYPED_CLUE_WORDS;
  const prompt = hasOneAnswer ? writeTermPrompt(concept) : null;
  return prompt ? buildShortAnswer(prompt, concept.term) : null;
};

const askToChooseDefinition: QuestionFormat = (concept, sourceTerms, classTerms) => {
  const isUsableChoice = (choice: DefinedTerm): boolean =>
    isShortPhrase(choice) && !revealsTerm(choice.text, choice.term);
  if (!isUsableChoice(concept)) return null;
  const formatChoice = ({ text }: DefinedTerm): string => text.replace(/\.$/, '');
  const distractors = selectDistractors(
    concept,
    sourceTerms.filter(isUsableChoice),
    classTerms.filter(isUsableChoice),
  );
  const prompt = `Which of these best describes “${formatTerm(concept)}”?`;
  const content = buildMultipleChoice(prompt, formatChoice(concept), distractors.map(formatChoice));
  return content && { ...content, mainDistractor: distractors[0] };
};

/** Questions take these formats in turn. */
const FORMAT_CYCLE = [askToChooseTerm, askToChooseDefinition, askToChooseTerm, askToTypeTerm];

function askAboutConcept(
  concept: ConceptItem,
  { neighbors, classTerms, questionIndex }: QuestionContext,
): QuestionContent | null {
  // Among choices, the initials would give the answer away.
  if (spellsOutAcronym(concept.text, concept.term))
    return buildShortAnswer(
      `What does “${concept.term}” stand for?`,
      concept.text.replace(/\.$/, ''),
    );
  if (!concept.isTestable) return null;
  const neighborConcepts = neighbors.filter((neighbor) => neighbor.kind === 'concept');
  const preferredFormat = FORMAT_CYCLE[questionIndex % FORMAT_CYCLE.length] ?? askToChooseTerm;
  for (const askQuestion of new Set([preferredFormat, askToChooseTerm, askToTypeTerm])) {
    const content = askQuestion(concept, neighborConcepts, classTerms);
    if (content) return content;
  }
  return null;
}

function askToCompleteList(
  { prompt, answers }: FactItem,
  questionIndex: number,
): QuestionContent | null {
  const answer = answers[questionIndex % answers.length] ?? '';
  const items = answers.map((item) => (item === answer ? BLANK : item));
  return buildShortAnswer(`Complete the list. ${prompt}: ${items.join(', ')}`, answer);
}

/** The wrong choices are the answers of nearby facts of the same kind. */
function askToChooseAnswer(
  prompt: string,
  fact: FactItem,
  neighbors: StudyItem[],
): QuestionContent | null {
  const answer = fact.answers.join('; ');
  const distractors = neighbors
    .flatMap((neighbor) => (neighbor.kind === fact.kind ? neighbor.answers.join('; ') : []))
    .filter((choice) => !revealsTerm(`${prompt} ${answer}`, choice));
  return buildMultipleChoice(prompt, answer, [...new Set(distractors)].slice(0, DISTRACTOR_COUNT));
}

function askAboutItem(item: StudyItem, context: QuestionContext): QuestionContent | null {
  if (item.kind === 'concept') return askAboutConcept(item, context);
  const { neighbors, questionIndex } = context;
  if (item.kind === 'list') return askToCompleteList(item, questionIndex);
  if (item.kind === 'property')
    return askToChooseAnswer(`Which of these matches “${item.prompt}”?`, item, neighbors);
  const prompt = item.kind === 'cloze' ? `Fill in the blank: ${item.prompt}` : item.prompt;
  return (
    buildShortAnswer(prompt, item.answers.join('; ')) ?? askToChooseAnswer(prompt, item, neighbors)
  );
}

function writeExplanation(item: StudyItem, distractor: DefinedTerm | undefined): string {
  const elaboration = item.kind === 'concept' ? item.elaboration : undefined;
  const contrast = distractor && `Compare with “${distractor.term}”: ${distractor.text}`;
  return [formatStatement(item), elaboration, contrast]
    .flatMap((text) => (text ? formatSentence(text, 1) : []))
    .join(' ');
}

/**
 * Returns null if `item` allows no fair question. The correct choice is first until the validator
 * shuffles them.
 */
export function buildQuestion(item: StudyItem, context: QuestionContext): GeneratedQuestion | null {
  const content = askAboutItem(item, context);
  if (!content) return null;
  const { mainDistractor, ...question } = content;
  return {
    ...question,
    explanation: writeExplanation(item, mainDistractor),
    topicName: item.topicName,
    citation: citeFinding(item),
  };
}
