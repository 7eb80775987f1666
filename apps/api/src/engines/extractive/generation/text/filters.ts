import { INSTRUCTION_VERBS } from './vocabulary';
import { getFirstWord } from './words';

const BOILERPLATE_PATTERNS = {
  courseAdministration:
    /\b(?:office h(?:ou)?rs?|homework|hw\d*|problem sets?|midterm(?! election)|final exam|syllabus|extra credit|due (?:on|by|date|next|\d)|next (?:week|time|class|lecture)|last (?:time|week|class|lecture)|(?:on|for) the (?:test|exam|quiz|final)\b(?! \p{L})|(?:quiz|exam|test|due) (?:is )?(?:on )?(?:mon|tues|wednes|thurs|fri)day|(?:this|the next|the previous|a later|the last) (?:course|class|lecture|lesson|chapter|module|section|slide|video)|in class|your notes)\b|^(?:instructor|professor|prof|ta|e-?mail|phone|office|room|readings?|textbook|attendance|grading|prerequisites?|deadline|due|late work|(?:exam|quiz|lab|assignment)(?: \d+)?) ?[:–-]/iu,
  copyright:
    /©|\b(?:copyright \d|all rights reserved|creative commons|licensed under|CC[ -]BY|ISBN)\b/i,
  address: /https?:|www\.|\w@\w+\.\w|\.(?:com|org|edu)\b/i,
  figureReference: /\b(?:figure|fig\.|table|slide|page|chapter|exhibit)s? \d/i,
  diagramReference:
    /\b(?:[Yy]ou (?:can |will )?see|[Tt]his (?:figure|graph|diagram|example)|shaded area|(?:area|point|labeled) [A-Z]\d?)\b/,
  sourceCode: /\w\$\w|[a-z]\[|[a-z]{2}\([^ s]|\(\)|##|[{}]|=>|==|\);/,
};

/** An opening whose meaning depends on an earlier sentence. */
const ANAPHORIC_OPENING =
  /^(?:(?:it|its|they|their|he|his|she|her|that|there(?! (?:is|are|was|were|would) )|here|such|both|each (?:of|is|has|one)|another|others?|(?:some|one) of|or|since|because|which|for (?:example|instance)|e\.g|the (?:other|former|latter|same|rest|two|three|first|second|third|next|last|result|answer))\b|(?:\S+ ){0,5}?(?:this|these|those(?! who| that))\b)/i;
const PRONOUN_AFTER_OPENING =
  /^(?!(?:when|if|because|although|while|as|since|once) )[^,]{1,70}, (?:they|these) /i;
const UNFINISHED_ENDING =
  /(?:[:;,…—-]|\.\.\.| (?:if|as|and|or|the|including|that|where|based on|vs\.?))$/;
/** Words that point at the speaker, the board or the page. */
const SITUATED_REFERENCE =
  /(?<!\b(?:[A-Z]\w+|\w+(?:in|system|phase)|type|class) |[“"])\bI\b(?!\/)|\b[Ii]['’](?:m|ve|ll|d)\b|^i |\b(?:[Ll]et['’]s|[Ll]et me|[Hh]ere|my|[Ww]e(?:['’]ll| will|['’]re going|['’]ve)|the following|(?:shown|discussed|described|mentioned) (?:above|below|earlier|previously))\b|\b(?:this|that)(?: one)?[.,]/;

/** True for text that is about the course or the document, not about the subject. */
export function isBoilerplate(text: string): boolean {
  return Object.values(BOILERPLATE_PATTERNS).some((pattern) => pattern.test(text));
}

function isInstruction(text: string): boolean {
  // "Recall of ..." and "Review is ..." start with a noun.
  return INSTRUCTION_VERBS.has(getFirstWord(text)) && !/^(?!think)\w+ (?:of|is) /i.test(text);
}

/** False for a question, an exclamation, an instruction or a remark about the lecture itself. */
export function isAssertion(text: string): boolean {
  return (
    !/[?!]["”)]?$/.test(text) &&
    !UNFINISHED_ENDING.test(text) &&
    !isInstruction(text) &&
    !SITUATED_REFERENCE.test(text) &&
    !isBoilerplate(text)
  );
}

/** True for an assertion that can be understood without the text around it. */
export function isSelfContained(text: string): boolean {
  return !ANAPHORIC_OPENING.test(text) && !PRONOUN_AFTER_OPENING.test(text) && isAssertion(text);
}
