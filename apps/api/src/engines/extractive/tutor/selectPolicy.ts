import type { CoursePolicy } from '../../retrieval/coursePolicies';
import { continuesPrevious, listContext } from './context';
import { extendSelection } from './selectSentences';
import type { Sentence } from './sentences';

const MAX_POLICY_LENGTH = 520;
const MAX_STATEMENT_COUNT = 3;
const MAX_SECTION_SENTENCE_COUNT = 5;
/** The first run of words, which is "Late work" in "(6) Late work: ...". */
const TITLE = /\p{L}[\p{L} -]+/u;

/** Returns the heading or the label, such as "Late work:", that `sentence` is the first to follow. */
function listSectionTitles({ index, passage, text }: Sentence): string[] {
  const [firstBlock] = passage.blocks;
  const heading = index === 0 && firstBlock?.type === 'heading' ? firstBlock.text : '';
  return [heading, text].map((line) => TITLE.exec(line)?.[0].trim() ?? '');
}

function listSectionSentences(start: Sentence): Sentence[] {
  const sentences = start.siblings.slice(start.index, start.index + MAX_SECTION_SENTENCE_COUNT);
  const endIndex = sentences.findIndex(
    (sentence) => sentence !== start && !continuesPrevious(sentence),
  );
  return endIndex < 0 ? sentences : [...sentences.slice(0, endIndex), ...listContext(start)];
}

function listStatements(sentences: Sentence[], { statements }: CoursePolicy): Sentence[] {
  return sentences
    .filter(({ text }) => statements.some((pattern) => pattern.test(text)))
    .slice(0, MAX_STATEMENT_COUNT)
    .flatMap((statement) => [statement, ...listContext(statement)]);
}

/** Returns the start of the policy's own section, or else the first of `sentences` that state it. */
export function selectPolicy(sentences: Sentence[], policy: CoursePolicy): Sentence[] {
  const sectionStart = sentences.find((sentence) =>
    listSectionTitles(sentence).some((title) => policy.sectionTitle?.test(title)),
  );
  const selection: Sentence[] = [];
  extendSelection(
    selection,
    sectionStart ? listSectionSentences(sectionStart) : listStatements(sentences, policy),
    MAX_POLICY_LENGTH,
  );
  return selection;
}
