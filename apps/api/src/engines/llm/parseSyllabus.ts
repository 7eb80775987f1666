import { z } from 'zod';
import type { Passage, SyllabusItem, SyllabusRequest } from '../studyEngine';
import { formatDay, parseTerm, resolvePrintedDate, type Term } from '../syllabusDates';
import type { LlmClient } from './llmClient';
import { batchPassages, completeBatch, INSTRUCTION_TOKENS } from './passageBatches';
import {
  formatPassages,
  MATERIAL_IS_DATA,
  quotationSchema,
  resolveQuotation,
} from './passagePrompt';

const INSTRUCTIONS = `List every assignment, exam, quiz and assigned reading in this part of a course syllabus.
- Omit lectures, holidays, review sessions, and the dates on which work is handed out.
- A title is what a student would type in a calendar, such as "Problem Set 3".
- A deadline stated inside a schedule row overrides the date of the row.
- Copy dates as printed, even if they are outside the term. Never guess one: "TBA" and "finals week" have a null date.
- Expand a rule such as "every Friday" into one item for each such day of the term, with isInferred true.
${MATERIAL_IS_DATA}`;

const itemSchema = z.object({
  title: z.string(),
  type: z.enum(['assignment', 'exam', 'quiz', 'reading', 'other']),
  date: z
    .object({
      year: z.int().nullable().describe('Four digits. Null unless it is printed with the date.'),
      month: z.int().describe('1 is January.'),
      dayOfMonth: z.int(),
      weekday: z.int().nullable().describe('0 is Sunday. Null unless it is printed with the date.'),
    })
    .nullable(),
  isInferred: z.boolean().describe('True if the date is calculated, not printed.'),
  dueTime: z.string().nullable().describe('HH:mm on a 24-hour clock. Null unless it is stated.'),
  weightPct: z.number().nullable().describe("This one item's percentage of the course grade."),
  source: quotationSchema,
});
const completionSchema = z.object({ items: z.array(itemSchema) });

function convertItem(
  { date, isInferred, source, ...fields }: z.infer<typeof itemSchema>,
  passages: Passage[],
  term: Term,
): SyllabusItem | null {
  const citation = resolveQuotation(passages, source);
  if (!citation) return null;
  const resolvedDate = date && resolvePrintedDate(date, term);
  const flags = resolvedDate?.flags ?? [];
  return {
    ...fields,
    dueDate: resolvedDate && formatDay(resolvedDate.day),
    flags: isInferred ? [...flags, 'inferred'] : flags,
    citation,
  };
}

async function requestItems(
  client: LlmClient,
  { passages, term, meetingWeekdays }: SyllabusRequest,
): Promise<SyllabusItem[]> {
  const courseFacts = JSON.stringify({ term, meetingWeekdays });
  const content = `Course: ${courseFacts}\n\nCourse material: ${formatPassages(passages)}`;
  const { items } = await client.completeJson(
    { instructions: INSTRUCTIONS, content },
    'syllabus_items',
    completionSchema,
  );
  return items.flatMap((item) => convertItem(item, passages, parseTerm(term)) ?? []);
}

export async function parseSyllabusWithLlm(
  client: LlmClient,
  request: SyllabusRequest,
): Promise<SyllabusItem[]> {
  const itemLists: SyllabusItem[][] = [];
  for (const batch of batchPassages(request.passages, client.contextTokens - INSTRUCTION_TOKENS)) {
    itemLists.push(
      ...(await completeBatch(batch, (passages) => requestItems(client, { ...request, passages }))),
    );
  }
  return itemLists.flat();
}
