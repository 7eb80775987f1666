/** Matches no class. An omitted `classId` would keep the route's previous value. */
const ALL_CLASSES = 'all';

export type TutorParams = { classId?: string; threadId?: string };

/** A null `classId` selects every active class. */
export function getTutorParams(threadId: string, classId: string | null): TutorParams {
  return { threadId, classId: classId ?? ALL_CLASSES };
}
