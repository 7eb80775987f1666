import { stem } from 'porter2';
import { BASE_FORMS, STOP_WORDS } from './wordLists';

/** "HW3" is two words and "CO2" is one. The bound keeps a term within PostgreSQL's limit. */
const WORD = /\b(?:hw|ps|quiz|exam|lab|test|week)(?=\d)|[\p{L}\p{N}]{1,40}/gu;
/** Accents, apostrophes and the hyphen of "e-mail". */
const UNTYPED_CHARACTERS = /[\p{M}'’]|-(?<=\be-)(?=mail)/gu;

/** Returns the words in lower case, as a student types them. */
export function splitWords(text: string): string[] {
  return text.normalize('NFKD').toLowerCase().replace(UNTYPED_CHARACTERS, '').match(WORD) ?? [];
}

export function listContentWords(text: string): string[] {
  return splitWords(text).filter((word) => !STOP_WORDS.has(word));
}

/** A term is what the inflections of a word share. It has letters and digits only. */
export function convertToTerm(word: string): string {
  return stem(BASE_FORMS.get(word) ?? word);
}

/** Returns the terms of the content words of `text`, in order and with repetitions. */
export function extractTerms(text: string): string[] {
  return listContentWords(text).map(convertToTerm);
}
