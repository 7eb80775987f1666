import { compilePattern, findMatches, tagText } from '../text/tokenPattern';
import { getHeadStem } from '../text/words';

/** The first pattern that matches a noun, in the singular, gives its category. */
const CATEGORY_PATTERNS = Object.entries({
  disease:
    /(?:disease|disorder|syndrome|infection|cancer|illness|plague|itis|oma|emia|pathy|phobia|nesia|phrenia|somnia)$/,
  cell: /(?:cell|cyte|blast|clast|phage|phil|neuron|glia)$/,
  organism: /(?:organism|troph|vore|bacteri\w+|virus|animal|plant|specie|fungus)$/,
  substance:
    /(?:substance|molecule|compound|protein|enzyme|hormone|transmitter|acid|gas|liquid|mineral|rock|drug|pigment|[^hbce]ase|[^pl]ose|[^su]ide|[^lh]ine|[^aeiouk]in)$/,
  structure:
    /^(?:structure|layer|membrane|tissue|organ|organelle|gland|bone|region|section|cavity|vessel|artery|vein|lobe|cortex|\w+(?:[ei]um|some|plast|dermis))$/,
  quantity:
    /^(?:amount|number|ratio|rate|measure|percentage|proportion|sum|total|average|value|degree|extent|mass|volume|pressure|temperature|distance|time|cost|price|probability|constant|coefficient|index|intensity)$/,
  device: /(?:device|instrument|tool|machine|meter|scope)$/,
  group:
    /^(?:group|organization|institution|company|firm|committee|party|union|bank|agency|government|society)$/,
  person: /^(?:person|people|individual|someone|leader|member|worker|\w+(?:ist|ian))$/,
  doctrine: /(?:belief|view|idea|philosophy|doctrine|ism|cracy|archy)$/,
  discipline: /(?:study|science|logy|omic|istry)$/,
  quality: /(?:ability|tendency|property|ity|ness|[ae]nce|[ae]ncy)$/,
  process: /(?:process|[st]ion|sis|ing|ment|cycle|transport|change|practice|gamy)$/,
});

/** The main noun of "a thin layer of ...", or of "... a thin layer called". */
const GENUS = compilePattern(`
  ^ DET? ((ADJ)? (type|kind|form) of)? (ADV|ADJ|PAST|NOUN|PROPN|POSSESSIVE)* (?<genus> NOUN|PROPN|GERUND)
`);
const NAMED_GENUS = /(\p{L}+),? (?:called|known as|termed) (?:\S+ )?_/u;

function findCategory(noun: string): string | undefined {
  const stem = getHeadStem(noun);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(stem))?.[0];
}

/** Returns what sort of thing the term is, by its own main noun and by that of its clue. */
export function listCategories(term: string, clueText: string): string[] {
  const genus = clueText.includes('_')
    ? NAMED_GENUS.exec(clueText)?.[1]
    : findMatches(tagText(clueText.toLowerCase()), GENUS)[0]?.genus;
  return [term, genus ?? ''].flatMap((noun) => findCategory(noun) ?? []);
}
