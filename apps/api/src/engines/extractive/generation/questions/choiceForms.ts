import { isEnglishWord, isUsuallyCapitalized } from '../../../retrieval/englishFrequency';
import { capitalize } from '../../../titles';
import { isProse } from '../analysis/lines';
import { FUNCTION_WORDS } from '../text/vocabulary';
import { isTechnicalTerm } from '../text/wordFrequency';
import type { ChoiceTerm } from './quizTerms';

const PLURAL = /(?<!s|u|i|ic|a|len|serie|specie|diabete)s$/;
const UPPER_CASE_WORDS = /^[\p{Lu} ]{7,}$/u;
const COMPLEMENT = / (?:of|with|for|and|to) .*/;

export function isPlural(term: string): boolean {
  return PLURAL.test(term.replace(COMPLEMENT, ''));
}

function isCommonNoun({ termKind }: ChoiceTerm): boolean {
  return termKind === 'noun' || termKind === 'idea';
}

/** Undoes the title case or upper case of a heading or a label, which would set its term apart from the other choices. */
export function formatChoice(choice: ChoiceTerm): string {
  const { term, line } = choice;
  if (UPPER_CASE_WORDS.test(term) && term.toLowerCase().split(' ').every(isEnglishWord))
    return capitalize(term.toLowerCase());
  const isName =
    !isCommonNoun(choice) ||
    (line && isProse(line)) ||
    term
      .split(' ')
      .every((word) => isUsuallyCapitalized(word) || !isEnglishWord(word.toLowerCase()));
  return capitalize(
    isName
      ? term
      : term.replace(/(?<=[ -])\p{Lu}\p{Ll}+\b/gu, (word) =>
          isUsuallyCapitalized(word) && isTechnicalTerm(word) ? word : word.toLowerCase(),
        ),
  );
}

/** Keeps a plural whose singular is no known word, or that is the object of a verb: "testing soils". */
export function formatSingular(choice: ChoiceTerm): string {
  const text = formatChoice(choice);
  if (!isCommonNoun(choice) || !PLURAL.test(text) || COMPLEMENT.test(text) || /^\w+ing /.test(text))
    return text;
  return text.replace(/\p{L}+$/u, (word) => {
    const forms = [
      word.replace(/ies$/, 'y'),
      word.replace(/(?<=us|ss|x|[cs]h)es$/, ''),
      word.slice(0, -1),
    ];
    const knownForm = forms.find((form) => form !== word && isEnglishWord(form.toLowerCase()));
    const singular = knownForm ?? word.replace(/(?<=it|og)ies$/, 'y').replace(/(?<![ihsx]e)s$/, '');
    return FUNCTION_WORDS.has(singular.toLowerCase()) ? word : singular;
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
