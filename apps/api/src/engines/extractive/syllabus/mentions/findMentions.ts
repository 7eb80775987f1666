import { findListedMentions } from '../lists/deadlineLists';
import type { Line } from '../schedule/line';
import { splitSentences } from '../tokens/sentences';
import type { Mention } from './mention';
import { findSentenceMentions } from './sentenceMentions';
import {
  continueSubject,
  createImpliedMention,
  describesSubject,
  readSubject,
  resolveName,
  updateSubject,
  type Subject,
} from './subject';

/** Finds the items that each sentence names or, under an item's heading, implies. */
export function findMentions(lines: Line[]): Mention[] {
  const mentions: Mention[] = [];
  const listedMentions = findListedMentions(lines);
  let subject: Subject | null = null;
  for (const [lineIndex, line] of lines.entries()) {
    subject = readSubject(line, subject);
    mentions.push(...(listedMentions.get(line) ?? []));
    if (listedMentions.has(line)) continue;
    for (const sentence of splitSentences(line.tokens)) {
      const namedMentions = findSentenceMentions(sentence, line);
      for (const mention of namedMentions) {
        mention.name = resolveName(mention, subject) ?? mention.name;
        mentions.push(mention);
      }

      if (namedMentions[0]) {
        subject = updateSubject(subject, namedMentions[0]);
      } else if (subject && describesSubject(subject, sentence, line, lines[lineIndex - 1])) {
        mentions.push(createImpliedMention(subject, sentence, line));
        subject = continueSubject(subject, sentence, line);
      }
    }
  }
  return mentions;
}
