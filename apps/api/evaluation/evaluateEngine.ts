import { askTutor } from '../src/engines/askTutor';
import { LlmError } from '../src/engines/llm/llmClient';
import type { GeneratedCard, StudyEngine } from '../src/engines/studyEngine';
import { isCardFor, isExpectedAnswer } from './courseMetrics';
import type { CourseCase, Dataset, SyllabusCase } from './dataset';
import { createMemoryIndex } from './memoryIndex';
import { Report } from './report';
import { compareField, scoreSyllabus } from './syllabusMetrics';

/** Returns null for a faulty completion, which scores as wrong. An unreachable endpoint ends the run. */
async function runRequest<Result>(
  report: Report,
  request: Promise<Result>,
): Promise<Result | null> {
  const result = await request.catch((error: unknown) => {
    if (error instanceof LlmError && error.reason !== 'unavailable') return null;
    throw error;
  });
  report.addSamples('Failed requests', [result === null]);
  return result;
}

async function evaluateSyllabus(
  engine: StudyEngine,
  { material, term, items: labels }: SyllabusCase,
  report: Report,
): Promise<void> {
  const items = await runRequest(
    report,
    engine.parseSyllabus({ passages: material.passages, term, meetingWeekdays: [] }),
  );
  const { f1, precision, recall, matches } = scoreSyllabus(items ?? [], labels);
  report.addSamples('Syllabus F1', [f1]);
  report.addSamples('Syllabus precision', [precision]);
  report.addSamples('Syllabus recall', [recall]);
  report.addSamples('Item type accuracy', compareField(matches, 'type'));
  report.addSamples('Due time accuracy', compareField(matches, 'dueTime'));
  report.addSamples('Weight accuracy', compareField(matches, 'weightPct'));
}

async function evaluateFlashcards(
  engine: StudyEngine,
  { materials, keyTerms }: CourseCase,
  report: Report,
): Promise<void> {
  if (keyTerms.length === 0) return;
  const cards: GeneratedCard[] = [];
  for (const material of materials) {
    const studySet = await runRequest(
      report,
      engine.generateStudySet({
        type: 'flashcards',
        materials: [material],
        size: null,
        topicNames: [],
      }),
    );
    cards.push(...(studySet?.cards ?? []));
  }
  const foundTerms = keyTerms.filter((keyTerm) => cards.some((card) => isCardFor(card, keyTerm)));
  report.addSamples('Key-term recall', [foundTerms.length / keyTerms.length]);
  report.addSamples('Cards per key term', [cards.length / keyTerms.length]);
}

async function evaluateTutor(
  engine: StudyEngine,
  { materials, questions }: CourseCase,
  report: Report,
): Promise<void> {
  const index = createMemoryIndex(materials.flatMap(({ passages }) => passages));
  for (const label of questions) {
    const message = { question: label.question, history: [], onDelta: () => undefined };
    const answer = await runRequest(report, askTutor(engine, index, message));
    const isCorrect = answer !== null && isExpectedAnswer(answer, label);
    report.addSamples(label.answerable ? 'Tutor accuracy' : 'Tutor abstention', [isCorrect]);
  }
}

export async function evaluateEngine(
  engine: StudyEngine,
  { syllabi, courses }: Dataset,
  onCaseStart: (name: string) => void,
): Promise<Report> {
  const report = new Report();
  for (const syllabus of syllabi) {
    onCaseStart(syllabus.name);
    await evaluateSyllabus(engine, syllabus, report);
  }
  for (const course of courses) {
    onCaseStart(course.name);
    await evaluateFlashcards(engine, course, report);
    await evaluateTutor(engine, course, report);
  }
  return report;
}
