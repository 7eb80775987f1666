import { groupBy, rankBy } from '../../../collections';
import { capitalize } from '../../../titles';
import { isMarkedQuestion } from '../analysis/facts';
import { isNounTerm } from '../analysis/terms';
import { formatStatement } from '../cards';
import { listQualityLevels } from '../scoring/questionFeatures';
import type { ConceptItem, StudyItem } from '../studyItems';
import { BLANK } from '../text/blanks';
import { countWords, getFirstWord } from '../text/words';
import {
  buildMultipleChoice,
  buildShortAnswer,
  formatClozePrompt,
  MAX_CHOICE_LENGTH,
  type QuestionContent,
  type QuestionDraft,
} from './draft';
import { listSharedRoots, revealsTerm } from './giveaways';

const MAX_PEER_COUNT = 12;
/** One remaining item is too little to suggest the missing one. */
const MIN_TYPED_LIST_LENGTH = 3;
const MAX_TYPED_LIST_LENGTH = 6;
const MAX_TYPED_ITEM_WORDS = 2;
const ORDERED_LIST = /\b(?:phases(?! of matter)|stages|steps)\b/i;

type FactItem = Exclude<StudyItem, ConceptItem>;

/** "Gout: symptoms" gives "Symptoms of “Gout”". */
function formatSubject({ kind, prompt }: FactItem): string {
  if (kind !== 'list' && kind !== 'property') return prompt;
  return capitalize(prompt.replace(/^(.+): (\p{Ll}+(?: \p{Ll}{4,})?)$/u, '$2 of “$1”'));
}

function askForNextStep({ prompt, answers }: FactItem, cycleIndex: number): QuestionContent | null {
  const index = cycleIndex % (answers.length - 1);
  const [step = '', nextStep = ''] = answers.slice(index);
  return buildMultipleChoice(
    `${prompt}\nWhat comes right after “${step}”?`,
    nextStep,
    answers.toSpliced(index, 2),
  );
}

function askToCompleteList(
  { prompt, answers }: FactItem,
  cycleIndex: number,
): QuestionContent | null {
  const areNames = answers.every(
    (item) => countWords(item) <= MAX_TYPED_ITEM_WORDS && isNounTerm(item),
  );
  if (!areNames || answers.length < MIN_TYPED_LIST_LENGTH || answers.length > MAX_TYPED_LIST_LENGTH)
    return null;
  const answer = answers[cycleIndex % answers.length] ?? '';
  const items = answers.map((item) => (item === answer ? BLANK : item));
  return buildShortAnswer(`Complete the list.\n${prompt}: ${items.join(', ')}`, answer);
}

/** Equal for the symptoms of two diseases, and for two questions that start with "Who". */
function getPeerKey({ kind, prompt }: FactItem): string {
  return `${kind} ${getFirstWord(prompt)}`;
}

function formatAnswer({ answers }: FactItem): string {
  return answers.map((answer) => answer.replace(/\.$/, '')).join('; ');
}

/** The wrong choices are the answers of the nearest `peers` that share no word with the right one. */
function askToChooseAnswer(
  prompt: string,
  fact: FactItem,
  peers: FactItem[],
): QuestionContent | null {
  const answer = formatAnswer(fact);
  if (answer.length > MAX_CHOICE_LENGTH) return null;
  const distractors = rankBy(peers, ({ line }) => -Math.abs(line.index - fact.line.index))
    .slice(0, MAX_PEER_COUNT)
    .map(formatAnswer)
    .filter(
      (choice) =>
        choice.length <= MAX_CHOICE_LENGTH &&
        listSharedRoots(answer, choice).length <= 1 &&
        !revealsTerm(`${prompt} ${answer}`, choice) &&
        !revealsTerm(choice, answer),
    );
  return buildMultipleChoice(prompt, answer, distractors);
}

function askAboutFact(
  fact: FactItem,
  peers: FactItem[],
  cycleIndex: number,
): QuestionContent | null {
  const { kind, prompt } = fact;
  switch (kind) {
    case 'list':
      return (ORDERED_LIST.test(prompt) ? askForNextStep : askToCompleteList)(fact, cycleIndex);
    case 'property':
      return askToChooseAnswer(`Choose the best match.\n${prompt}`, fact, peers);
    case 'cloze':
      return buildShortAnswer(formatClozePrompt(prompt), formatAnswer(fact));
    case 'question':
      return buildShortAnswer(prompt, formatAnswer(fact)) ?? askToChooseAnswer(prompt, fact, peers);
  }
}

export function draftFactQuestions(items: FactItem[]): QuestionDraft[] {
  const facts = items.map((item) => ({ ...item, prompt: formatSubject(item) }));
  const factsByPeerKey = groupBy(facts, getPeerKey);
  return facts.map((fact) => ({
    source: fact.source,
    line: fact.line,
    topicName: fact.topicName,
    subjectKey: fact.prompt,
    isSure: fact.material.style.isTerse || isMarkedQuestion(fact) ? true : undefined,
    quality: fact.quality,
    listVariants: (cycleIndex) => {
      const content = askAboutFact(fact, factsByPeerKey.get(getPeerKey(fact)) ?? [], cycleIndex);
      if (!content) return [];
      const features = {
        format: `${fact.kind} ${content.kind}`,
        quality: listQualityLevels(fact.quality),
      };
      return [{ content: { ...content, explanation: formatStatement(fact) }, features }];
    },
  }));
}
