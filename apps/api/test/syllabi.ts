import type { Block } from '../src/documents/blocks';
import { parseSyllabus } from '../src/engines/extractive/syllabus/parseSyllabus';
import { readLines } from '../src/engines/extractive/syllabus/schedule/readLines';
import { ScheduleCursor } from '../src/engines/extractive/syllabus/schedule/scheduleCursor';
import { parseTerm } from '../src/engines/syllabusDates';
import { validateSyllabus } from '../src/engines/validation/validateSyllabus';
import { buildParagraph, buildPassages, buildTable } from './blocks';

/** It starts on a Monday, and September 1 is a Tuesday. */
export const FALL_TERM = { startDate: '2026-08-24', endDate: '2026-12-15' };

/** A string stands for a paragraph. */
type Content = (Block | string)[];

/** Builds a table from rows whose cells are separated by "|". */
export function buildSchedule(...rows: string[]) {
  return buildTable(rows.map((row) => row.split('|').map((cell) => cell.trim())));
}

export function buildSyllabusRequest(content: Content, fields = {}) {
  const blocks = content.map((part) => (typeof part === 'string' ? buildParagraph(part) : part));
  return { passages: buildPassages(blocks), term: FALL_TERM, meetingWeekdays: [], ...fields };
}

export function readSyllabusLines(content: Content) {
  return readLines(
    buildSyllabusRequest(content).passages,
    new ScheduleCursor(parseTerm(FALL_TERM)),
  );
}

export async function parseItems(content: Content, fields = {}) {
  const request = buildSyllabusRequest(content, fields);
  return validateSyllabus(await parseSyllabus(request), request);
}

/** Returns "MM-DD title" for each item, or "undated title". */
export async function listDeadlines(content: Content, fields = {}) {
  const items = await parseItems(content, fields);
  return items.map(({ dueDate, title }) => `${dueDate?.slice(5) ?? 'undated'} ${title}`);
}
