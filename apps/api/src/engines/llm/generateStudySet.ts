import { groupBy, restoreOrder } from '../collections';
import { analyzeMaterial } from '../extractive/generation/analysis/analyzeMaterial';
import { getTextLength } from '../extractive/generation/analysis/lines';
import type { Section } from '../extractive/generation/analysis/outline';
import { findRequestedTopic, getMaxEntryCount, interleaveTopics } from '../selection';
import type { ContentSection, GeneratedStudySet, Passage, StudySetRequest } from '../studyEngine';
import { isEmptyStudySet, validateStudySet } from '../validation/validateStudySet';
import { LlmError, type LlmClient } from './llmClient';
import { batchPassages, completeBatch, INSTRUCTION_TOKENS } from './passageBatches';
import { STUDY_SET_TASKS, type PromptSection, type StudySetTask } from './studySetTasks';

const MIN_ENTRY_COUNT = 3;
/** More entries are requested than are needed, because validation drops some. */
const SURPLUS_FACTOR = 1.5;

/** Returns the passages that `request` covers, by topic name. */
function groupPassages(topics: Section[], request: StudySetRequest): Map<string, Passage[]> {
  const entries = topics.flatMap(({ name, lines }) =>
    [...new Set(lines.map((line) => line.passage))].flatMap((passage) => {
      const topicName = findRequestedTopic(name, passage.id, request);
      return topicName && passage.text !== '' ? { topicName, passage } : [];
    }),
  );
  const groups = [...groupBy(entries, (entry) => entry.topicName)];
  return new Map(
    groups.map(([topicName, group]) => [topicName, group.map(({ passage }) => passage)]),
  );
}

/**
 * Divides the materials by the topics that the extractive engine finds, so that topic names, and
 * with them mastery scores, are the same for every set and for both engines.
 */
async function planSections(
  request: StudySetRequest,
  contextTokens: number,
): Promise<PromptSection[]> {
  const { charactersPerEntry } = STUDY_SET_TASKS[request.type];
  const sections: PromptSection[] = [];
  for (const material of request.materials) {
    const analysis = await analyzeMaterial(material);
    const topics = request.type === 'summary' ? analysis.sections : analysis.topics;
    const findingsByPassageId = groupBy(
      [...analysis.concepts, ...analysis.facts],
      ({ line }) => line.passage.id,
    );
    for (const [topicName, topicPassages] of groupPassages(topics, request)) {
      for (const passages of batchPassages(topicPassages, contextTokens - INSTRUCTION_TOKENS)) {
        // Dense notes define more terms than their length suggests.
        const termCount = passages.flatMap(({ id, text }) =>
          (findingsByPassageId.get(id) ?? []).filter(({ source }) => text.includes(source)),
        ).length;
        const countByLength = Math.ceil(getTextLength(passages) / charactersPerEntry);
        const entryCount = Math.max(MIN_ENTRY_COUNT, termCount, countByLength);
        sections.push({ topicName, passages, entryCount });
      }
    }
  }
  return sections;
}

/** A small set from a long material needs only a few sections, evenly spaced. */
function limitSections(sections: PromptSection[], maxEntryCount: number): PromptSection[] {
  const stride = Math.max(1, sections.length / maxEntryCount);
  const sampledSections = sections.filter((_, index) => index % stride < 1);
  const capacity = sampledSections.reduce((count, section) => count + section.entryCount, 0);
  const share = Math.min(1, (maxEntryCount * SURPLUS_FACTOR) / capacity);
  return sampledSections.map((section) => ({
    ...section,
    entryCount: Math.ceil(section.entryCount * share),
  }));
}

async function runSections(
  client: LlmClient,
  runTask: StudySetTask,
  sections: PromptSection[],
): Promise<Partial<GeneratedStudySet>[]> {
  const results: Partial<GeneratedStudySet>[] = [];
  for (const { topicName, passages: batch, entryCount } of sections) {
    const sectionResults = await completeBatch(batch, (passages, share) =>
      runTask(client, { topicName, passages, entryCount: Math.ceil(entryCount * share) }),
    );
    results.push(...sectionResults);
  }
  return results;
}

function mergeContent(sections: ContentSection[]): ContentSection[] | null {
  if (sections.length === 0) return null;
  return [...groupBy(sections, (section) => section.heading)].map(([heading, parts]) => ({
    heading,
    points: parts.flatMap((part) => part.points),
    keyTerms: parts.flatMap((part) => part.keyTerms),
    selfChecks: parts.flatMap((part) => part.selfChecks),
  }));
}

function limitEntries<Entry extends { topicName: string }>(
  entries: Entry[],
  maxCount: number,
): Entry[] {
  return restoreOrder(interleaveTopics(entries).slice(0, maxCount), entries);
}

export async function generateStudySetWithLlm(
  client: LlmClient,
  request: StudySetRequest,
): Promise<GeneratedStudySet> {
  const maxEntryCount = getMaxEntryCount(request);
  const sections = limitSections(await planSections(request, client.contextTokens), maxEntryCount);
  const results = await runSections(client, STUDY_SET_TASKS[request.type].runTask, sections);
  const output = {
    cards: results.flatMap((result) => result.cards ?? []),
    questions: results.flatMap((result) => result.questions ?? []),
    content: mergeContent(results.flatMap((result) => result.content ?? [])),
  };

  // Validated here as well, so that only valid entries count toward the size.
  const validOutput = validateStudySet(output, request);
  if (isEmptyStudySet(validOutput) && !isEmptyStudySet(output)) {
    throw new LlmError(
      'invalid_output',
      `No entry from ${sections.length} sections passed validation`,
    );
  }
  const { cards, questions, content } = validOutput;
  return {
    cards: limitEntries(cards, maxEntryCount),
    questions: limitEntries(questions, maxEntryCount),
    content,
  };
}
