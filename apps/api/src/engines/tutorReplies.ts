import { splitWords } from './retrieval/terms';
import type { TutorAnswer } from './studyEngine';

export const NOT_COVERED_ANSWER: TutorAnswer = {
  text: 'I couldn’t find that in your materials, and I don’t want to guess. Try the words your class uses, or add the notes that cover it.',
  isCovered: false,
  citations: [],
};

const MAX_SMALL_TALK_WORDS = 10;
const PADDING =
  /\b(please|there|cat|kitty|syllacat|so|very|much|a lot|again|oh|ah|wow|now|really|for (the|your) help|for that)\b/g;

/** In order of precedence. */
const SMALL_TALK = [
  {
    pattern:
      /\b(whats|what is|what do i have|is anything) due( (today|tomorrow|soon|(this|next) week|next))?\b|\b(whens|when is|whats|what is) (the|my|our) next (exam|test|quiz|assignment|homework|hw|deadline)( due)?\b/g,
    reply:
      'Home and Calendar show what’s coming up. Here, ask me about one item by name, like “When is quiz 2?”',
  },
  {
    pattern:
      /\b(can (you|u) )?((quiz|test) me|make (me )?(some )?flashcards|summari[sz]e (the |my |this )?(chapter|lecture|week|unit|notes|slides|class)( \d+)?)\b/g,
    reply:
      'For a summary, flashcards or a quiz, open your class’s Study tab and tap Generate. Here, ask me about one topic at a time.',
  },
  {
    pattern:
      /\b(thanks|thank (you|u)|thx|tysm|ty|cheers|(that|this) (helps|helped|was helpful))\b/g,
    reply: 'You’re welcome! Ask me again whenever you’re stuck.',
  },
  {
    pattern: /\b(bye|goodbye|good night|see (you|ya))\b/g,
    reply: 'See you soon. Good luck with your studying!',
  },
  {
    pattern:
      /\b(hi+|hello+|hey+|hiya|yo|meow|good (morning|afternoon|evening)|how (are|r) (you|u)|whats up|(who|what) (are|r) (you|u)|what can (you|u) do|(can (you|u) |i need )?help( me)?)\b/g,
    reply:
      'Hi! Ask me about your notes, slides or syllabus, and I’ll show you where I found the answer.',
  },
  {
    pattern: /\b(ok|okay|cool|nice|great|perfect|awesome|lol|got it|i see|(that )?makes sense)\b/g,
    reply: 'Great! What would you like to look at next?',
  },
];

/** Returns null unless the whole message is small talk, such as a greeting or a thank-you. */
export function replyToSmallTalk(message: string): TutorAnswer | null {
  const words = splitWords(message);
  if (words.length > MAX_SMALL_TALK_WORDS) return null;

  let remainder = words.join(' ');
  let text: string | undefined;
  for (const { pattern, reply } of SMALL_TALK) {
    if (remainder.search(pattern) >= 0) text ??= reply;
    remainder = remainder.replace(pattern, '').replace(PADDING, '');
  }
  return text && remainder.trim() === '' ? { text, isCovered: true, citations: [] } : null;
}
