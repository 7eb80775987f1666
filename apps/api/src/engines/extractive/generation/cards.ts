import type { GeneratedCard } from '../../studyEngine';
import { capitalize } from '../../titles';
import type { Definition } from './analysis/definition';
import type { Fact } from './analysis/facts';
import { citeFinding } from './analysis/lines';
import type { StudyItem } from './studyItems';
import { formatSentence } from './text/sentences';

export type CardSides = Pick<GeneratedCard, 'front' | 'back'>;

/** "Endoplasmic reticulum (ER)" */
export function formatTerm({ term, alias, context, source }: Definition): string {
  const isAlternative =
    alias !== undefined && source.includes(` or `) && !source.includes(`${alias})`);
  const note = isAlternative ? `or ${alias}` : (alias ?? context);
  return note ? `${capitalize(term)} (${note})` : capitalize(term);
}

export function formatConcept(definition: Definition): CardSides {
  const { text, elaboration } = definition;
  const back = elaboration
    ? `${formatSentence(text, 1)}\n\n${formatSentence(elaboration, 1)}`
    : formatSentence(text);
  return { front: formatTerm(definition), back };
}

/** Restates an item in one line, with its prompt and its answer. */
export function formatStatement(item: StudyItem): string {
  if (item.kind === 'cloze') return formatSentence(item.source);
  if (item.kind === 'concept') {
    return formatSentence(
      item.form === 'statement' ? item.text : `${formatTerm(item)}: ${item.text}`,
    );
  }
  const separator = item.prompt.endsWith('?') ? ' ' : ': ';
  const answers = item.answers.map((answer) => answer.replace(/\.$/, ''));
  return formatSentence(item.prompt + separator + capitalize(answers.join('; ')));
}

export function formatFact({ prompt, answers }: Fact): CardSides {
  const bullet = answers.length > 1 ? '• ' : '';
  return { front: prompt, back: answers.map((answer) => bullet + capitalize(answer)).join('\n') };
}

export function buildCard(item: StudyItem): GeneratedCard {
  const sides = item.kind === 'concept' ? formatConcept(item) : formatFact(item);
  return { ...sides, topicName: item.topicName, citation: citeFinding(item) };
}
