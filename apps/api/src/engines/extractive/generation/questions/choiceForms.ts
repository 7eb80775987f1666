import { isEnglishWord, isUsuallyCapitalized } from '../../../retrieval/englishFrequency';
import { capitalize } from '../../../titles';
import { isProse } from '../analysis/lines';
import type { ChoiceTerm } from './quizTerms';

const PLURAL = /(?<!s|u|i|ic|a|len|serie|specie|diabete)s$/;
const COMPLEMENT = / (?:of|with|for|and|to) .*/;

export function isPlural(term: string): boolean {
  return PLURAL.test(term.replace(COMPLEMENT, ''));
}

function isCommonNoun({ termKind }: ChoiceTerm): boolean {
  return termKind === 'noun' || termKind === 'idea';
}

/** Undoes the title case of a heading or a label, which would set its term apart from the other choices. */
export function formatChoice(choice: ChoiceTerm): string {
  const { term, line } = choice;
  const isName =
    !isCommonNoun(choice) ||
    (line && isProse(line)) ||
    term
      .split(' ')
      .every((word) => isUsuallyCapitalized(word) || !isEnglishWord(word.toLowerCase()));
  return capitalize(
    isName ? term : term.replace(/(?<=[ -])\p{Lu}\p{Ll}+\b/gu, (word) => word.toLowerCase()),
  );
}

export function formatSingular(choice: ChoiceTerm): string {
  const text = formatChoice(choice);
  if (!isCommonNoun(choice) || !PLURAL.test(text) || COMPLEMENT.test(text)) return text;
  // "Calories" and "policies" end alike.
  return text.replace(/(?<=ss|x|ch|sh)es$|s$/, '').replace(/\p{L}+ie$/u, (word) => {
    const alternative = word.replace(/ie$/, 'y');
    return isEnglishWord(alternative.toLowerCase()) || !isEnglishWord(word.toLowerCase())
      ? alternative
      : word;
  });
}

/** Returns null unless the material shows, by a plural or by "a", that the term can be counted. */
export function formatPlural(choice: ChoiceTerm): string | null {
  const text = formatChoice(choice);
  if (isPlural(text)) return text;
  const isCountable = ['a', 'an'].some((article) =>
    ` ${choice.line?.text ?? ''}`
      .toLowerCase()
      .includes(` ${article} ${choice.term.toLowerCase()}`),
  );
  if (!isCountable || COMPLEMENT.test(text) || /(?:s|x|a|um|on(?<!ion))$/.test(text)) return null;
  return `${text.replace(/(?<=[^aeiou])y$/, 'ie').replace(/[cs]h$/, '$&e')}s`;
}
