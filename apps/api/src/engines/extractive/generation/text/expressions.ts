// Fixed expressions, as fragments of regular expressions.

/** `phrases` is a comma-separated list. An apostrophe matches both its straight and curly form. */
function createAlternation(phrases: string): string {
  const alternatives = phrases.trim().split(/,\s+/);
  return `(?:${alternatives.join('|').replaceAll("'", "['’]")})`;
}

export const ADMINISTRATIVE_PHRASES = createAlternation(`
  office h(?:ou)?rs?, homework, hw[0-9]*, problem sets?, midterm(?! election), final exam, syllabus,
  extra credit, ask (?:the )?(?:ta|prof(?:essor)?|teacher), notes from, (?:the|your) textbook, (?:for|in) the course(?! of), due (?:on|by|date|next|[0-9]+), in class, your notes,
  (?:next|last) (?:week|time|class|lecture), (?:on|for) the (?:test|exam|quiz|final)(?! [a-z]),
  (?:quiz|exam|test|due) (?:is )?(?:on )?(?:mon|tues|wednes|thurs|fri)day,
  (?:this|the next|the previous|the last|a later) (?:book|course|class|lecture|lesson|chapter|module|section|slide|video)
`);

export const ADMINISTRATIVE_LABELS = createAlternation(`
  instructor, professor, prof, ta, e-?mail, phone, office, room, readings?, textbook, attendance,
  grading, prerequisites?, deadline, due, late work, assignments, (?:exam|quiz|lab|assignment)(?: [0-9]+)?
`);

/** Openings whose meaning depends on an earlier sentence. */
export const ANAPHORS = createAlternation(`
  it, its, they, their, he, his, she, her, that, there(?! (?:is|are|was|were|would) ), here, such,
  both, each (?:of|is|has|one), another, others?, some (?:of|are|were|have), one of, or, since, because, which,
  for example, for instance, e[.]g, if (?:so|not), in others,
  the (?:other|former|latter|same|rest|two|three|first|second|third|next|last|result|answer)(?! law)
`);

export const SUBORDINATORS = createAlternation(
  'when, if, because, although, while, as, since, once',
);

export const DANGLING_WORDS = createAlternation(
  'if, as, and, or, the, involves, includes, including, that, what, where, based on, made up of, such as, vs[.]?',
);

/** Phrases that point at the speaker, the board or the page. */
export const SITUATED_PHRASES = createAlternation(`
  i'(?:m|ve|ll|d), let's, let me, here, my, we'll, we will, we're going, we've, the following,
  you (?:can |will )?see, this (?:figure|graph|diagram|example|shows), shaded area, on the (?:slide|board),
  we (?:were|had|did|just|saw|said|talked|discussed|learned|looked),
  (?:shown|discussed|described|mentioned) (?:above|below|earlier|previously|at (?:the )?(?:left|right))
`);

/** Connectives that open a sentence with or without a comma. */
export const BARE_CONNECTIVES = createAlternation(`
  and, but, so, now(?! that), then, therefore, thus, yet, ok, okay, alright, all right, um+, uh+,
  basically, actually, it turns out that, well(?= an? | the ), (?:remember|recall|note|notice|keep in mind) that,
  it is (?:also )?(?:believed|thought|known|important to [a-z]+) that
`);

/** Connectives that a comma follows. */
export const COMMA_CONNECTIVES = createAlternation(`
  additionally, again, also, alternatively, anyway, as a result, by contrast, by the way,
  collectively, consequently, conversely, finally, first, first of all, further, furthermore, hence,
  however, in addition, in contrast, in effect, in fact, in general, in other words, in short,
  in response, in summary, in the end, at the same time, indeed,
  instead, interestingly, lastly, likewise, meanwhile, moreover, nevertheless,
  next, nonetheless, of course, on the other hand, rather, remember, second, similarly, simply put,
  specifically, still, i mean, you know, obviously, in essence, essentially, that is, third, together, ultimately, well, yeah, yes
`);

/** Remarks that commas set off and that add nothing to the sentence. */
export const INTERJECTIONS = createAlternation(`
  you know, I mean, like, OK, okay, of course, by the way, you recall, however, therefore, in contrast,
  on the other hand, in turn, for instance(?=, (?:is|are) ), if you like, as (?:already )?mentioned, as described in the text
`);

/** Hedges between "is" and a definition. */
export const HEDGES = createAlternation(
  'basically, essentially, just, really, actually, simply, kind of, sort of, nothing but',
);
