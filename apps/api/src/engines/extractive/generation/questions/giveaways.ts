import { getContentStems } from '../text/words';

/** "Erosion" and "erosive" have the same root. */
const ROOT_LENGTH = 5;

function getRoots(text: string): string[] {
  return getContentStems(text).map((stem) => stem.slice(0, ROOT_LENGTH));
}

/** Returns the roots of `choice` that `text` has too. */
export function listSharedRoots(text: string, choice: string): string[] {
  const textRoots = new Set(getRoots(text));
  return [...new Set(getRoots(choice))].filter((root) => textRoots.has(root));
}

/** True if `text` has the root of every word of the term, or the name in "Boyle's law". */
export function revealsTerm(text: string, term: string): boolean {
  const textRoots = new Set(getRoots(text));
  return getRoots(term.replace(/['’]s? .*/, '')).every((root) => textRoots.has(root));
}

/** True if matching the words of the choices against `prompt` singles out the answer. */
export function isGivenAway(prompt: string, answer: string, distractors: string[]): boolean {
  const sharedCount = listSharedRoots(prompt, answer).length;
  return distractors.every((choice) => listSharedRoots(prompt, choice).length < sharedCount);
}

/** True if consecutive words of `text` start with the letters of `acronym`. */
export function showsInitials(text: string, acronym: string): boolean {
  const initials = getContentStems(text).map((stem) => stem.charAt(0));
  return initials.join('').includes(acronym.replace(/s$/, '').toLowerCase());
}
