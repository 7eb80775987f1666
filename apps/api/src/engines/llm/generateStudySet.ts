import { groupBy, restoreOrder } from '../collections';
import { analyzeMaterial } from '../extractive/generation/analysis/analyzeMaterial';
import { listItemsBySection } from '../extractive/generation/studyItems';
import { getMaxEntryCount, interleaveTopics, isRequestedTopic } from '../selection';
import type { ContentSection, GeneratedStudySet, Passage, StudySetRequest } from '../studyEngine';
import { isEmptyStudySet, validateStudySet } from '../validation/validateStudySet';
import { LlmError, type LlmClient } from './llmClient';
import { splitIntoSections } from './passagePrompt';
import { STUDY_SET_TASKS, type PromptSection, type StudySetTask } from './studySetTasks';

/** The instructions and the JSON schema. */
const INSTRUCTION_TOKENS = 600;
const MIN_ENTRY_COUNT = 3;
/** More entries are requested than are needed, because validation drops some. */
const SURPLUS_FACTOR = 1.5;
const MAX_SPLIT_DEPTH = 2;

function getTextLength(passages: Passage[]): number {
  return passages.reduce((length, passage) => length + passage.text.length, 0);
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
    for (const { name, lines, items } of listItemsBySection(analysis, topics)) {
      if (!isRequestedTopic(name, request)) continue;
      const topicPassages = [...new Set(lines.map((line) => line.passage))].filter(
        ({ text }) => text !== '',
      );
      const itemsByPassageId = groupBy(items, (item) => item.line.passage.id);
      for (const passages of splitIntoSections(topicPassages, contextTokens - INSTRUCTION_TOKENS)) {
        // Dense notes define more terms than their length suggests.
        const termCount = passages.flatMap(({ id }) => itemsByPassageId.get(id) ?? []).length;
        const countByLength = Math.ceil(getTextLength(passages) / charactersPerEntry);
        sections.push({
          topicName: name,
          passages,
          entryCount: Math.max(MIN_ENTRY_COUNT, termCount, countByLength),
        });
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

function halveSection({ topicName, passages, entryCount }: PromptSection): PromptSection[] {
  const middleIndex = Math.ceil(passages.length / 2);
  return [passages.slice(0, middleIndex), passages.slice(middleIndex)]
    .filter((half) => half.length > 0)
    .map((half) => ({ topicName, passages: half, entryCount: Math.ceil(entryCount / 2) }));
}

/** A reply that is cut off or malformed is requested again in halves. Other errors fail the job's attempt. */
async function runSections(
  client: LlmClient,
  runTask: StudySetTask,
  sections: PromptSection[],
  splitDepth = 0,
): Promise<Partial<GeneratedStudySet>[]> {
  const results: Partial<GeneratedStudySet>[] = [];
  for (const section of sections) {
    try {
      results.push(await runTask(client, section));
    } catch (error) {
      const isBadReply =
        error instanceof LlmError && ['truncated', 'invalid_output'].includes(error.reason);
      if (!isBadReply || splitDepth === MAX_SPLIT_DEPTH) throw error;
      results.push(...(await runSections(client, runTask, halveSection(section), splitDepth + 1)));
    }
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
