import type { Keyword, TutorTurn } from '../studyEngine';
import { changesSubject, findEarlierQuestion, refersToEarlierSubject } from './followUp';
import type { QueryWord } from './expansions';
import { GENERIC_WORDS } from './questionWordLists';
import { listSubjectWords, normalizeQuestion } from './questionWords';
import { convertToTerm } from './terms';

const COMPARISONS = [
  /\b(?:differences?|distinction|distinguish) between (.+?) (?:and|vs|n) (.+)/,
  /\b(?:compare|contrast) (?:and contrast )?(.+?) (?:and|with|to|vs) (.+)/,
  /(.+?) (?:vs|differs? from|different (?:from|than|to)|compared? (?:to|with)) (.+)/,
  /\bhow (?:do|are) (.+?) and (.+) (?:differ|different)$/,
];
const GENERIC_TERMS = new Set(GENERIC_WORDS.map(convertToTerm));

function isGeneric(word: string): boolean {
  return GENERIC_TERMS.has(convertToTerm(word));
}

function assignRole(words: string[], role: Keyword['role']): QueryWord[] {
  const hasSpecificWord = !words.every(isGeneric);
  return words.map((word) => ({
    word,
    role: hasSpecificWord && isGeneric(word) ? 'optional' : role,
  }));
}

/** Returns the subject words of the two sides of a comparison, or no sides for another question. */
function splitComparison(question: string): string[][] {
  const text = normalizeQuestion(question);
  for (const pattern of COMPARISONS) {
    const sides = pattern.exec(text)?.slice(1).map(listSubjectWords);
    if (sides?.every((words) => words.length > 0)) return sides;
  }
  return [];
}

/** Returns the words to search for: one list, or one for each side of a comparison. */
export function listSubjects(question: string, history: TutorTurn[]): QueryWord[][] {
  const [leftWords, rightWords] = splitComparison(question);
  if (leftWords && rightWords) {
    // The sides may share their last words, as in "fluid and crystallized intelligence".
    const sharedWords = assignRole(rightWords.slice(leftWords.length), 'optional');
    return [[...assignRole(leftWords, 'own'), ...sharedWords], assignRole(rightWords, 'own')];
  }

  const words = assignRole(listSubjectWords(question), 'own');
  const earlierWords = listSubjectWords(findEarlierQuestion(history));
  if (refersToEarlierSubject(question)) words.push(...assignRole(earlierWords, 'inherited'));
  else if (changesSubject(question)) words.push(...assignRole(earlierWords, 'optional'));
  return [words];
}
