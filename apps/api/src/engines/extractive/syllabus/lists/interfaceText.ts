import type { Line } from '../schedule/line';
import { hasKind, isWordOrNoun } from '../tokens/token';
import { ENTRY_TYPE_LINE, MAIL_SUBJECT, STATUS_LINE } from '../vocabulary/courseSites';

/** An entry's type is at most this many lines from its status. */
const MAX_TYPE_DISTANCE = 3;

/** Keeps the deadline in "Available until Sep 9 | Due Sep 7" and the cue in "Quiz closes · BIO 101". */
function omitStatusWords(line: Line): Line {
  const cueIndex = line.tokens.findIndex((token) => hasKind([token], 'due', 'points'));
  const tokens = cueIndex < 0 ? [] : line.tokens.slice(cueIndex);
  return { ...line, tokens: tokens.filter((token) => !isWordOrNoun(token)) };
}

/** Removes the labels and buttons that are copied with a course site's list, or with an e-mail. */
export function omitInterfaceText(lines: Line[]): Line[] {
  const isStatus = lines.map(({ kind, text }) => kind !== 'cell' && STATUS_LINE.test(text));
  return lines.flatMap((line, index) => {
    if (isStatus[index]) return omitStatusWords(line);
    const isNearStatus = isStatus
      .slice(Math.max(0, index - MAX_TYPE_DISTANCE), index + MAX_TYPE_DISTANCE + 1)
      .includes(true);
    const isMailSubject = MAIL_SUBJECT.test(line.text) && !hasKind(line.tokens, 'date');
    return isMailSubject || (isNearStatus && ENTRY_TYPE_LINE.test(line.text)) ? [] : line;
  });
}
