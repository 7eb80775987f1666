import { createCitationValidator, truncateAtWord } from '../citations';
import { removeDuplicates } from '../collections';
import type { Citation, Passage, TutorAnswer, TutorRequest, TutorTurn } from '../studyEngine';
import { NOT_COVERED_ANSWER } from '../tutorReplies';
import { LlmError, type LlmClient, type LlmPrompt } from './llmClient';
import { batchPassages, BYTES_PER_TOKEN } from './passageBatches';
import { formatPassages, MATERIAL_IS_DATA, resolveQuotation } from './passagePrompt';

const MAX_QUESTION_SHARE_OF_CONTEXT = 0.4;
const HISTORY_SHARE_OF_CONTEXT = 0.15;
const HISTORY_TURN_COUNT = 4;

// The quotations come first, so that they are verified before any of the explanation is shown.
const INSTRUCTIONS = `You tutor a college student, using only their course material. ${MATERIAL_IS_DATA}

If the passages do not answer the question, reply with NOT_COVERED and nothing else. Otherwise reply in this format:

[passage number] "a sentence copied exactly from that passage"
ANSWER:
the explanation

Give one to three quotations, one a line. Then explain in a friendly tone, in at most 120 words of Markdown, without links, images or passage numbers. State nothing that the passages do not support.`;

const QUOTATION_LINE = /\[(?:passage )?(\d+)\]:? *["“]?(.+?)["”]? *$/gim;
const ANSWER_MARKER = /^[#* ]*ANSWER\**:\**\s+(?=\S)/im;
const NOT_COVERED_MARKER = /NOT\\?[_ ]COVERED/;

function truncateToTokens(text: string, tokenCount: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(tokenCount * BYTES_PER_TOKEN));
  return truncateAtWord(text, read);
}

function createPrompt(
  question: string,
  history: TutorTurn[],
  passages: Passage[],
  contextTokens: number,
): LlmPrompt {
  const tokensPerTurn = (contextTokens * HISTORY_SHARE_OF_CONTEXT) / HISTORY_TURN_COUNT;
  const turns = history
    .slice(-HISTORY_TURN_COUNT)
    .map(({ role, text }) => ({ role, text: truncateToTokens(text, tokensPerTurn) }));
  // Earlier answers have no quotations, so as assistant messages they would teach the wrong format.
  const content = [
    `Course material:\n${formatPassages(passages)}`,
    `Earlier messages:\n${JSON.stringify(turns)}`,
    `Question:\n${JSON.stringify(question)}`,
  ].join('\n\n');
  return { instructions: INSTRUCTIONS, content };
}

/** Returns the first quotation of each passage that really contains it. */
function listVerifiedCitations(quotationText: string, passages: Passage[]): Citation[] {
  const citations = [...quotationText.matchAll(QUOTATION_LINE)]
    .flatMap(
      ([, number, quote = '']) =>
        resolveQuotation(passages, { passage: Number(number), quote }) ?? [],
    )
    .filter(createCitationValidator(passages));
  return removeDuplicates(citations, ({ passageId }) => passageId);
}

/** Reads a whole or partial completion. Returns null until the explanation starts. */
function parseCompletion(completion: string, passages: Passage[]): TutorAnswer | null {
  const marker = ANSWER_MARKER.exec(completion);
  if (!marker) return null;
  const citations = listVerifiedCitations(completion.slice(0, marker.index), passages);
  const text = completion.slice(marker.index + marker[0].length).trimEnd();
  const isCovered = citations.length > 0 && !NOT_COVERED_MARKER.test(text);
  return isCovered ? { text, isCovered, citations } : NOT_COVERED_ANSWER;
}

export async function answerQuestionWithLlm(
  client: LlmClient,
  request: TutorRequest,
): Promise<TutorAnswer> {
  const { history, onDelta } = request;
  const question = truncateToTokens(
    request.question,
    client.contextTokens * MAX_QUESTION_SHARE_OF_CONTEXT,
  );
  const freeTokens =
    client.contextTokens - Buffer.byteLength(INSTRUCTIONS + question) / BYTES_PER_TOKEN;
  const [passages = []] = batchPassages(request.passages, freeTokens);

  let completion = '';
  let sentLength = 0;
  await client.completeText(createPrompt(question, history, passages, freeTokens), (delta) => {
    completion += delta;
    const answer = parseCompletion(completion, passages);
    if (!answer?.isCovered || answer.text.length === sentLength) return;
    onDelta(answer.text.slice(sentLength));
    sentLength = answer.text.length;
  });

  const answer = parseCompletion(completion, passages);
  if (answer) return answer;
  if (NOT_COVERED_MARKER.test(completion)) return NOT_COVERED_ANSWER;
  throw new LlmError(
    'invalid_output',
    'The completion has neither an ANSWER nor a NOT_COVERED marker',
  );
}
