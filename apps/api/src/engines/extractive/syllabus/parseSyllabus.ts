import type { SyllabusItem, SyllabusRequest } from '../../studyEngine';
import { formatDay, parseTerm } from '../../syllabusDates';
import { citeMention } from './items/candidate';
import { findDeadlines } from './items/deadlines';
import { findGradeComponents, findUnscheduledItems } from './items/gradeComponents';
import { mergeCandidates } from './items/mergeCandidates';
import { findReadings } from './items/readings';
import { expandSeries } from './items/series';
import { findStandingRules, findUsualTime } from './items/standingRules';
import { assignWeights } from './items/weights';
import { findListedMentions } from './lists/deadlineLists';
import { omitInterfaceText } from './lists/interfaceText';
import { findMentions } from './mentions/findMentions';
import { readLines } from './schedule/readLines';
import { ScheduleCursor } from './schedule/scheduleCursor';

/** Runs the stages: blocks to dated lines, lines to mentions of items, and mentions to items. */
export function parseSyllabus(request: SyllabusRequest): Promise<SyllabusItem[]> {
  const { passages, meetingWeekdays } = request;
  const term = parseTerm(request.term);

  const cursor = new ScheduleCursor(term);
  const lines = omitInterfaceText(readLines(passages, cursor));

  const mentions = findMentions(lines, findListedMentions(lines));
  const standingRules = findStandingRules(mentions);
  const gradeComponents = findGradeComponents(mentions);

  const deadlines = findDeadlines(mentions, { cursor, standingRules, meetingWeekdays });
  const unscheduledItems = findUnscheduledItems(mentions, deadlines);
  const listedItems = mergeCandidates([...deadlines, ...unscheduledItems], term);
  const candidates = [...listedItems, ...expandSeries(standingRules, listedItems, lines, term)];
  const weights = assignWeights(candidates, gradeComponents);

  const items = candidates.map((candidate): SyllabusItem => {
    const { name, subtitle, date, dueTime, mention } = candidate;
    return {
      title: subtitle ? `${name.title}: ${subtitle}` : name.title,
      type: name.type,
      dueDate: date && formatDay(date.day),
      dueTime: dueTime ?? findUsualTime(name, standingRules),
      weightPct: weights.get(candidate) ?? null,
      flags: date?.flags ?? [],
      citation: citeMention(mention),
    };
  });
  return Promise.resolve([...items, ...findReadings(lines, deadlines)]);
}
