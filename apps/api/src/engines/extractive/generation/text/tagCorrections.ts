/** `pattern` is a token pattern for one token, which gets `tag` if it and the token before it have the given spellings. */
interface TagCorrection {
  pattern: string;
  spelling?: RegExp;
  previousSpelling?: RegExp;
  tag: string;
}

const PLURAL_OR_THIRD_PERSON = /[^csiu]s$(?<!species|series|sales|rights|goods)/i;

/** The tagger's frequent errors, in the order in which they are corrected. */
export const TAG_CORRECTIONS: TagCorrection[] = [
  // ... a tool for cutting rock
  { pattern: '(?= for|by|of|in|from|with|without|on|at|about|through) SCONJ', tag: 'ADP' },
  // When lava cools, ...
  { pattern: '^ (when|where|while|once)', tag: 'SCONJ' },
  // The government sets a limit.
  { pattern: '(?<= NOUN|PROPN|BOLD|CLOSE) NOUN (?= a|an|the|its|their|how|what)', tag: 'VERB' },
  // Rain causes erosion.
  { pattern: '(?<= NOUN) NOUN (?= NOUN)', spelling: PLURAL_OR_THIRD_PERSON, tag: 'VERB' },
  // ... a rock that forms
  { pattern: '(?<= that|which|who) NOUN', spelling: PLURAL_OR_THIRD_PERSON, tag: 'VERB' },
  // Young rivers cut valleys into ...
  {
    pattern:
      '(?<= ^ ANY? (NOUN|PROPN|BOLD)) NOUN (?= NOUN|ADJ|from|when) (?! ANY{0,5} (?<! CCONJ|that|which|to) (AUX|VERB|PAST))',
    previousSpelling: PLURAL_OR_THIRD_PERSON,
    tag: 'VERB',
  },
  // Guilds are groups that ...
  { pattern: '(?<= is|are|was|were|ADP) VERB', spelling: /s$/, tag: 'NOUN' },
  // ... a steep climb that ...
  { pattern: '(?<= is|are|ADJ) VERB (?= of|AUX) | (?<= DET ADJ) VERB (?= that|$)', tag: 'NOUN' },
  // ... passed zoning acts, which ...
  { pattern: '(?<= NOUN) VERB (?= COMMA which|is|are)', tag: 'NOUN' },
  // Transport of sand is ...
  { pattern: '^ (?! think|consist) VERB (?= of)', spelling: /[^s]$/, tag: 'NOUN' },
  // The mean value ...
  { pattern: '(?<= a|an|the|POSSESSIVE) VERB', tag: 'NOUN' },
  // The solar constant is ...
  {
    pattern: '(?<= a|an|the|ADJ) ADJ (?= AUX|OPEN) | (?<= a|an|the) ADJ (?= that|which)',
    tag: 'NOUN',
  },
  // An open primary lets ...
  { pattern: '(?<= DET (ADJ|PAST)) ADJ (?= VERB | COMMA (?! ADJ|PAST|CCONJ))', tag: 'NOUN' },
];
