export const calendar = {
  studyPlan: 'Study Plan',
  views: { month: 'Month', week: 'Week', agenda: 'Agenda' },
  previous: { month: 'Previous month', week: 'Previous week' },
  next: { month: 'Next month', week: 'Next week' },
  filter: { title: 'Show on the calendar', allClasses: 'All classes' },
  due: 'Due',
  dueCount: '{{itemCount}} due',
  selected: 'Selected',
  moreEntries: '+{{entryCount}} more, {{day}}',
  emptyDay: { title: 'Nothing on this day', message: 'Tap + to add a deadline.' },
  emptyAgenda: {
    title: 'Nothing ahead',
    message: 'Tap + to add a deadline, or add a syllabus to one of your classes.',
  },
  backlog: {
    overdue: { chip: '{{itemCount}} overdue', empty: 'Nothing is overdue' },
    undated: { chip: '{{itemCount}} with no date', empty: 'Everything has a date' },
    close: 'See what’s next',
  },
};
