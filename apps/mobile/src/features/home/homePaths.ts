export const AGENDA_PATH = '/calendar?view=agenda';
/** The list in which overdue items can be marked done together. */
export const OVERDUE_PATH = `${AGENDA_PATH}&group=overdue`;
