import { stringify } from 'csv-stringify/sync';

interface CardText {
  front: string;
  back: string;
}

const ANKI_HEADER = '#separator:tab\n#html:true\n#deck column:3\n';
/** A spreadsheet evaluates a cell that starts like this, with or without quotes. */
const FORMULA_START = /^["=+\-@]/;

function encodeCharacter(character: string): string {
  return `&#${character.charCodeAt(0)};`;
}

/** An Anki field is HTML, in which "[sound:" starts a media reference. */
function formatAnkiField(text: string): string {
  return text
    .replace(/[&<>"\t]|\[(?=sound:)/g, encodeCharacter)
    .replace(FORMULA_START, encodeCharacter)
    .replace(/\r\n?|\n/g, '<br>');
}

/** Anki's text import format. `deckNames` are the levels of the deck below "Syllacat". */
export function formatAnkiDeck(deckNames: string[], cards: CardText[]): string {
  const deck = ['Syllacat', ...deckNames.map((name) => name.replace(/:{2,}|^:|:$/g, ' '))].join(
    '::',
  );
  const rows = cards.map(({ front, back }) => [
    formatAnkiField(front),
    formatAnkiField(back),
    deck,
  ]);
  // Quoted, because Anki skips a line that starts with "#".
  return ANKI_HEADER + stringify(rows, { delimiter: '\t', quoted: true });
}

/** Quizlet's format has no quoting, so tabs and line breaks in a side become spaces. */
function formatQuizletField(text: string): string {
  return text.replace(/\s+/g, ' ').replace(FORMULA_START, ' $&');
}

/** The text to paste into Quizlet's import box, with its default separators. */
export function formatQuizletSet(cards: CardText[]): string {
  return cards
    .map(({ front, back }) => `${formatQuizletField(front)}\t${formatQuizletField(back)}\n`)
    .join('');
}
