import type { StudySetType } from '../../engines/studyEngine';
import { truncateTitle } from '../../engines/titles';
import { ApiError } from '../../http/errors';
import type { Limits } from '../account/account.schemas';

const MAX_JOINED_TITLE_LENGTH = 50;

export function assertTypeAllowed(type: StudySetType, { studySetTypes }: Limits): void {
  if (!studySetTypes.includes(type)) {
    throw new ApiError('premium_required', `Study set type ${type} requires the premium tier`);
  }
}

/** Names a set after its subjects: its materials' titles, or a drill's topics. */
export function formatDefaultTitle(subjects: string[]): string {
  const [firstSubject = '', ...otherSubjects] = new Set(subjects);
  if (otherSubjects.length === 0) return firstSubject;
  const joinedTitle = [firstSubject, ...otherSubjects].join(', ');
  return joinedTitle.length <= MAX_JOINED_TITLE_LENGTH
    ? joinedTitle
    : `${truncateTitle(firstSubject)} + ${otherSubjects.length} more`;
}
