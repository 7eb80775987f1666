import type { TutorTurn } from '../studyEngine';
import { replyToSmallTalk } from '../tutorReplies';
import { listSubjectWords, normalizeQuestion } from './questionWords';

const SUBJECT_CHANGE = /^(\w+ )?(what|how) about\b|^and\b/;
const PRONOUN = /\b(it|its|that|this|they|them|their|those|these|he|him|his|she|her)\b/;
/** In these phrases the pronoun refers to nothing in an earlier message. */
const NON_REFERRING_PRONOUN =
  /\bit (called|mean|true|possible|ok|okay) (when|that|if|to|for)\b|\b(is|call) it (when|if)\b|\bthis (class|course|semester|term|week)\b/g;

/** True for "why is that", "what causes it" and "give me an example". */
export function refersToEarlierSubject(question: string): boolean {
  if (listSubjectWords(question).length === 0) return true;

  const text = normalizeQuestion(question).replace(NON_REFERRING_PRONOUN, ' ');
  const pronounIndex = text.search(PRONOUN);
  if (pronounIndex < 0) return false;
  // An earlier word may be the referent ("why does air cool when it rises"), unless it is the
  // verb of a final pronoun.
  const isFinalPronoun = !text.includes(' ', pronounIndex);
  return listSubjectWords(text.slice(0, pronounIndex)).length <= (isFinalPronoun ? 1 : 0);
}

/** True for "what about the final", which repeats the earlier question for a new subject. */
export function changesSubject(question: string): boolean {
  return SUBJECT_CHANGE.test(normalizeQuestion(question));
}

/** Returns the latest question that names its own subject, or an empty string. */
export function findEarlierQuestion(history: TutorTurn[]): string {
  const turn = history.findLast(
    ({ role, text }) => role === 'user' && !replyToSmallTalk(text) && !refersToEarlierSubject(text),
  );
  return turn?.text ?? '';
}
