import type { Finding } from './lines';
import type { Wording } from './wording';

/**
 * What marks a text as a definition, strongest first:
 * - explicit: "X is defined as Y", "Y is called X", "X: Y"
 * - description: "X is a Y that ..."
 * - naming: "... in a process called X"
 * - aside: "... X, a Y that ..."
 * - label: "X" above a line that is worded as a definition, or "X: " before any other text
 * - subject: "X produces Y"
 * - topic: "X" above any other line
 * - mention: a sentence that has X in bold, or that the term model takes for X's introduction
 */
export type Evidence =
  'explicit' | 'description' | 'naming' | 'aside' | 'label' | 'subject' | 'topic' | 'mention';

/** True if the text is about the term, but not worded as its definition. */
export function isWeakEvidence(evidence: Evidence): boolean {
  return evidence === 'subject' || evidence === 'topic' || evidence === 'mention';
}

/** A candidate: `findConcepts` decides whether it is worth a card. */
export interface Definition extends Finding {
  term: string;
  /** A synonym, an abbreviation or a date. */
  alias?: string;
  /** The subject that an ambiguous term belongs to: "Erosion" for "Chemical". */
  context?: string;
  text: string;
  /** A phrase can stand in for the term. A statement is one or more sentences that contain it. */
  form: 'phrase' | 'statement';
  /** A further sentence about the term. */
  elaboration?: string;
  evidence: Evidence;
  /** Set if the layout marks the definition, and not the wording of a sentence. */
  wording?: Wording;
  /** Set for a sentence: how likely it is, by the term model, to introduce a key term. */
  termProbability?: number;
}
