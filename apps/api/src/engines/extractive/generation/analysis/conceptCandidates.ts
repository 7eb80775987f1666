import { flatMapYielding, groupBy, rankBy, removeDuplicates } from '../../../collections';
import { getTermKey } from '../text/words';
import { isAdjective } from './context';
import type { Definition } from './definition';
import { findElaboration } from './elaborations';
import { findDefinitions } from './findDefinitions';
import { isInformative, isOpinion } from './informativeness';
import type { MaterialText } from './materialText';
import { rankDefinitions } from './ranking';
import { measureSalience, type Salience } from './salience';
import type { MaterialStyle } from './style';

const SHORTLIST_SIZE = 2;

/** A complete card that the card model has yet to judge. */
export interface ConceptCandidate extends Definition {
  salience: Salience;
  style: MaterialStyle;
}

/** "Tea Act of 1773" and "Tea Act" are one concept. */
function getConceptKey({ term }: Definition): string {
  return getTermKey(term.replace(/(?<= \w+) of \d{4}$/, ''));
}

/** An adjective has one sense for each context in which it is defined. */
function getSense({ term, context }: Definition): string | undefined {
  return context && isAdjective(term) ? context : undefined;
}

/** "(ER)" or "(singular: cilium)" */
function hasShortForm({ alias = '', source }: Definition): boolean {
  return /^\p{Lu}{2,}$/u.test(alias)
    ? source.includes(`(${alias})`)
    : alias !== '' && /\((?:singular|plural)/.test(source);
}

/** Returns the best definitions by their wording, and the best by the term model. */
function selectShortlist(definitions: Definition[]): Definition[] {
  const ranked = removeDuplicates(rankDefinitions(definitions), ({ source }) => source);
  const likeliest = rankBy(ranked, ({ termProbability = 0 }) => termProbability);
  return [...new Set([...ranked.slice(0, SHORTLIST_SIZE), ...likeliest.slice(0, 1)])];
}

function listAlternatives(salience: Salience, style: MaterialStyle): ConceptCandidate[][] {
  const { definitions } = salience;
  const informative = definitions.filter(
    (definition) => isInformative(definition, style) && (salience.isBold || !isOpinion(definition)),
  );
  return [...groupBy(informative, getSense).values()].map((sense) =>
    selectShortlist(sense).map((definition) => ({
      ...definition,
      alias: definition.alias ?? definitions.find(hasShortForm)?.alias,
      elaboration: findElaboration(definition, informative, style.isSpoken),
      salience,
      style,
    })),
  );
}

/** Returns, for each term, the few cards that it could get. */
export async function findConceptCandidates(material: MaterialText): Promise<ConceptCandidate[][]> {
  const definitionsByKey = groupBy(await findDefinitions(material), getConceptKey);
  const getSalience = await measureSalience(material.lines, definitionsByKey);
  return flatMapYielding([...definitionsByKey.keys()], (key) =>
    listAlternatives(getSalience(key), material.style),
  );
}
