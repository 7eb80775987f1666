import { expect, test } from 'vitest';
import { replyToSmallTalk } from './tutorReplies';

test.each([
  ['Hello!', /^Hi!/],
  ['heyyy cat', /^Hi!/],
  ['ok thank u so much 🙏', /welcome/],
  ['got it', /^Great/],
  ['bye', /^See you/],
  ['please summarize chapter 8', /Study tab/],
])('replies to "%s"', (message, expected) => {
  expect(replyToSmallTalk(message).text).toMatch(expected);
});

test.each(['hi, what is magma?', 'thanks, but why?', 'great awakening', '???'])(
  'leaves "%s" to the engine',
  (message) => {
    expect(replyToSmallTalk(message)).toBeNull();
  },
);
