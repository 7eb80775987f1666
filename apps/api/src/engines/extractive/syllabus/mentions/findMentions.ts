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

/**
 * Finds the items that each sentence names or, under an item's heading, implies. The lines in
 * `listedMentions` are not read as sentences.
 */
export function findMentions(lines: Line[], listedMentions: Map<Line, Mention[]>): Mention[] {
  const mentions: Mention[] = [];
  let subject: Subject | null = null;
  const addMentions = (namedMentions: Mention[]): void => {
    for (const mention of namedMentions) {
      mention.name = resolveName(mention, subject) ?? mention.name;
      mentions.push(mention);
    }
  };

  for (const [lineIndex, line] of lines.entries()) {
    subject = readSubject(line, subject);
    addMentions(listedMentions.get(line) ?? []);
    if (listedMentions.has(line)) continue;
    for (const sentence of splitSentences(line.tokens)) {
      const namedMentions = findSentenceMentions(sentence, line);
      addMentions(namedMentions);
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
